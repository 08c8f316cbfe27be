import { createTheme } from '../test/factories';
import { expect, getButton, openApp, openAppWith, readDocument, test } from './support/test';

test('acceptance check 2: applying Neon stores it for the keyboards', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Neon/).click();

  await getButton(page, 'Apply').click();

  await expect(page.getByText('Applied', { exact: true })).toBeVisible();
  expect((await readDocument(page, 'settings')).settings.activeThemeId).toBe('neon');
});

test('the applied theme is active after a relaunch', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Neon/).click();
  await getButton(page, 'Apply').click();

  await page.reload();

  await expect(getButton(page, 'Neon, Comfortaa, active')).toBeVisible();
});

test('acceptance check 6: deleting the active theme activates Minimal', async ({ page }) => {
  const theme = createTheme();
  await openAppWith(page, { themes: [theme], settings: { activeThemeId: theme.id } });
  await getButton(page, /^Peach Fizz/).click();
  await getButton(page, 'Delete theme').click();

  await page.getByTestId('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getButton(page, 'Minimal, Inter, active')).toBeVisible();
});

test('taps on the preview keyboard type into the test field', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Neon/).click();

  for (const keyId of ['shift', 'h', 'i', 'numbers', '!']) {
    await page.getByTestId(`key-${keyId}`).tap();
  }

  await expect(page.getByTestId('test-field')).toHaveText('Hi!');
});

test('overlapping presses of two thumbs both type', async ({ page, context }) => {
  await openApp(page);
  await getButton(page, /^Neon/).click();
  const [firstTouch, secondTouch] = await Promise.all(
    ['key-o', 'key-k'].map(async (testId, id) => {
      await page.getByTestId(testId).hover({ trial: true });
      const { x, y, width, height } = (await page.getByTestId(testId).boundingBox())!;
      return { id, x: x + width / 2, y: y + height / 2 };
    }),
  );
  const session = await context.newCDPSession(page);

  for (const type of ['touchStart', 'touchEnd'] as const) {
    for (const touch of [firstTouch, secondTouch]) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [touch] });
    }
  }

  await expect(page.getByTestId('test-field')).toHaveText('ok');
});

test('a held key shows its popup', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Neon/).click();
  await page.getByTestId('key-f').hover();

  await page.mouse.down();

  await expect(page.getByTestId('keyboard-pressed-key')).toContainText('f');
});

test('a wide window shows the app in a centred phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/?scenario=empty');

  await expect(getButton(page, /^Minimal/)).toBeVisible();
  expect(await page.locator('body').boundingBox()).toEqual({
    x: 445,
    y: 28,
    width: 390,
    height: 844,
  });
});
