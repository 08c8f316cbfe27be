import type { Page } from '@playwright/test';

import { createShareMessage } from '../src/screens/theme-detail/createShareMessage';
import { createTheme, createThemes } from '../test/factories';
import {
  chooseOption,
  dragWithoutRelease,
  getField,
  openNewTheme,
  pasteIntoImport,
} from './support/editor';
import { expect, getButton, readDocument, test } from './support/test';

function getPreviewPaths(page: Page, selector = '') {
  return page.getByTestId('keyboard-keys').locator(`path${selector}`);
}

function getRadiusSlider(page: Page) {
  return page.getByRole('slider', { name: 'Corner radius' });
}

async function readThemes(page: Page) {
  return (await readDocument(page, 'themes')).themes;
}

async function openWheel(page: Page, keyColor: string) {
  await openNewTheme(page);
  await getField(page, 'Key colour hex').fill(keyColor);
  await getButton(page, 'Colour wheel').click();
  await expect(page.getByRole('slider', { name: 'Brightness' })).toBeInViewport({ ratio: 1 });
  return page.getByTestId('color-wheel');
}

test('acceptance check 3: the preview keys round while the slider is still held', async ({
  page,
}) => {
  await openNewTheme(page);
  await chooseOption(page, 'Keys');

  await dragWithoutRelease(getRadiusSlider(page), [0.3, 0.5], [1, 0.5]);

  await expect(getRadiusSlider(page)).toHaveAttribute('aria-valuenow', '20');
  // The first key's top edge has no straight part left between its corners.
  await expect(getPreviewPaths(page).first()).toHaveAttribute('d', /^M[\d. ]+h0a/);
  expect(await readThemes(page)).toEqual([]);
});

test('acceptance check 4: "#12GG00" is flagged and nothing is saved', async ({ page }) => {
  await openNewTheme(page);
  await getField(page, 'Key colour hex').fill('#12GG00');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Type six of 0–9 or A–F, like #FFC59E')).toBeInViewport();
  await expect(getField(page, 'Key colour hex')).toBeFocused();
  expect(await readThemes(page)).toEqual([]);
});

test('acceptance check 5: a 26th theme saves and appears in "My themes"', async ({ page }) => {
  await openNewTheme(page, { themes: createThemes(25) });
  await getField(page, 'Name').fill('Number 26');

  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Number 26/)).toBeInViewport();
  expect(await readThemes(page)).toHaveLength(26);
});

test('a tap on a slider sets its value', async ({ page }) => {
  await openNewTheme(page);
  await chooseOption(page, 'Keys');

  await getRadiusSlider(page).tap();

  await expect(getRadiusSlider(page)).toHaveAttribute('aria-valuenow', '10');
});

test('a held preview key shows its pressed state', async ({ page }) => {
  await openNewTheme(page);

  await dragWithoutRelease(page.getByTestId('key-g'), [0.5, 0.5]);

  await expect(page.getByTestId('keyboard-pressed-key')).toBeVisible();
});

test('opening the wheel does not change the colour', async ({ page }) => {
  await openWheel(page, '#85A99B');

  await getButton(page, 'Save').click();

  await expect.poll(() => readThemes(page)).toMatchObject([{ keyColor: '#85A99B' }]);
});

test('a touch beside the wheel does not change the colour', async ({ page }) => {
  const wheel = await openWheel(page, '#85A99B');

  await wheel.click({ position: { x: 18, y: 18 } });

  await expect(getField(page, 'Key colour hex')).toHaveValue('#85A99B');
});

test('a tap on the wheel picks a hue, even for black', async ({ page }) => {
  const wheel = await openWheel(page, '#000000');

  await wheel.tap({ position: { x: 184, y: 100 } });

  await expect(getField(page, 'Key colour hex')).toHaveValue(/^#800.0.$/);
});

test('the preview follows the wheel while it is held', async ({ page }) => {
  const wheel = await openWheel(page, '#FFFFFF');

  await dragWithoutRelease(wheel, [0.5, 0.5], [0.92, 0.5]);

  await expect(getPreviewPaths(page, '[fill^="#FF0"]').first()).toBeVisible();
});

test('Undo reverts a whole drag on the wheel', async ({ page }) => {
  const wheel = await openWheel(page, '#85A99B');
  await dragWithoutRelease(wheel, [0.5, 0.2], [0.8, 0.5], [0.5, 0.8]);
  await page.mouse.up();
  await expect(getField(page, 'Key colour hex')).not.toHaveValue('#85A99B');

  await getButton(page, 'Undo').click();

  await expect(getField(page, 'Key colour hex')).toHaveValue('#85A99B');
});

test('the brightness slider keeps the hue after passing through black', async ({ page }) => {
  await openWheel(page, '#00FF00');
  const slider = page.getByRole('slider', { name: 'Brightness' });

  await dragWithoutRelease(slider, [0.9, 0.5], [0, 0.5], [1, 0.5]);

  await expect(getField(page, 'Key colour hex')).toHaveValue('#00FF00');
});

test('a double tap on Save makes one theme', async ({ page }) => {
  await openNewTheme(page);

  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Apply')).toBeVisible();
  expect(await readThemes(page)).toHaveLength(1);
});

for (const label of ['Name', 'Key colour hex']) {
  test(`${label} stays visible when a keyboard covers half of a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openNewTheme(page);
    await getField(page, label).click();

    await page.setViewportSize({ width: 320, height: 300 });

    await expect(getField(page, label)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('keyboard')).toBeInViewport({ ratio: 0.99 });
    await expect(getField(page, label)).toBeFocused();
  });
}

test('a wrapped and quoted share message imports as a new theme', async ({ page }) => {
  await pasteIntoImport(page, createShareMessage(createTheme()).replace(/.{25}/g, '$&\n> '));

  await getButton(page, 'Open in editor').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readThemes(page))
    .toMatchObject([{ name: 'Peach Fizz', backgroundEndColor: '#FF8FA3' }]);
});
