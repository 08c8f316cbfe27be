import { BACKUP_FIXTURE_PATH, createJsonFile, openSettings, restoreFile } from './support/settings';
import { expect, getButton, openTab, readDocument, test } from './support/test';

test('acceptance check 8: sounds stay enabled without full access, marked "Needs full access"', async ({
  page,
}) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Key sounds' }).click();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(page.getByRole('switch', { name: 'Key sounds, Needs full access' })).toBeChecked();
});

test('the preview gains the number row', async ({ page }) => {
  await openSettings(page);
  const preview = page.getByRole('img', { name: 'Preview of your keyboard' });
  await expect(preview).toHaveText(/^q w e r t y/);

  await page.getByRole('switch', { name: 'Number row' }).click();

  await expect(preview).toHaveText(/1 2 3 4 5 6 7 8 9 0/);
});

test('the preview follows the layout', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Layout, QWERTY').click();

  await page.getByRole('radio', { name: 'AZERTY' }).click();

  await expect(page.getByRole('img', { name: 'Preview of your keyboard' })).toHaveText(
    /^a z e r t y/,
  );
});

test('a backup brings back the themes after a reset', async ({ page }) => {
  await openSettings(page);
  const expectedThemes = await readDocument(page, 'themes');
  const download = page.waitForEvent('download');
  await getButton(page, /^Back up/).click();
  await getButton(page, /^Reset custom themes/).click();
  await getButton(page, 'Delete 3 themes').click();

  await restoreFile(page, await (await download).path());

  await expect(page.getByText('3 themes added')).toBeVisible();
  expect(await readDocument(page, 'themes')).toEqual(expectedThemes);
});

test('a long title uses the empty sides of its header at width 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSettings(page);
  await getButton(page, 'About Keyhue').click();

  await getButton(page, /^Unicode and Emojibase/).click();

  const title = page.getByRole('heading', { name: 'Unicode and Emojibase' });
  expect(await title.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('a repeated restore adds nothing', async ({ page }) => {
  await openSettings(page);
  await restoreFile(page, BACKUP_FIXTURE_PATH);
  await getButton(page, 'Done').click();

  await restoreFile(page, BACKUP_FIXTURE_PATH);

  await expect(page.getByText('Nothing new to restore')).toBeVisible();
});

test('a file over 20 MB is refused', async ({ page }) => {
  await openSettings(page);

  await restoreFile(page, createJsonFile(' '.repeat(20_000_001)));

  await expect(page.getByText('That file is over 20 MB')).toBeVisible();
});
