import { expect, getButton, openApp, test } from './support/test';

/** A card's label is its theme's name and font. */
const THEME_CARD_LABEL = /^.+, .+$/;

test('acceptance check 1: a fresh install shows Setup, then 20 built-in themes and no custom ones', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 2600 });
  await openApp(page, '');
  await expect(page.getByText('Welcome to Keyhue')).toBeVisible();

  await getButton(page, 'Done').click();

  await expect(page.getByText('No custom themes yet')).toBeVisible();
  await expect(page.getByRole('button', { name: THEME_CARD_LABEL })).toHaveCount(20);
});

test('the iOS steps complete after Open Settings', async ({ page }) => {
  await openApp(page, '');

  await getButton(page, 'Open Settings').click();

  await expect(page.getByRole('listitem', { name: /done/ })).toHaveCount(2);
});

test('the Android guide completes after enabling and choosing the keyboard', async ({ page }) => {
  await openApp(page, 'platform=android');

  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Choose keyboard').click();

  await expect(page.getByText("You're all set")).toBeVisible();
});

test('a later launch opens Themes once the keyboard is enabled', async ({ page }) => {
  await openApp(page, '');
  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Done').click();
  await page.getByText('No custom themes yet').waitFor();

  await page.reload();

  await expect(page.getByText('No custom themes yet')).toBeVisible();
});

test('a later launch opens the guide while the keyboard is off', async ({ page }) => {
  await openApp(page, 'scenario=empty&keyboard=off');

  await expect(page.getByText('Welcome to Keyhue')).toBeVisible();
});

test('the test field and Done stay visible in the space above a system keyboard', async ({
  page,
}) => {
  await openApp(page, '');
  const testField = page.getByRole('textbox', { name: 'Test it here' });
  await testField.click();

  await page.setViewportSize({ width: 320, height: 300 });

  await expect(testField).toBeFocused();
  await expect(testField).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});

test('the globe key step stays visible in the space above a system keyboard', async ({ page }) => {
  await openApp(page, '');
  await page.getByRole('textbox', { name: 'Test it here' }).click();

  await page.setViewportSize({ width: 320, height: 300 });

  await expect(page.getByText('Choose Keyhue from the list')).toBeInViewport({ ratio: 1 });
});
