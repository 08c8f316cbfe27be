import { SCREEN_STATES } from './states';
import { test } from './support/test';

const DEVICES = [
  { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: 'small', width: 320, height: 568, insets: { top: 20 } },
  { name: 'tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { name: 'landscape', width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
];

const SETTLE_DELAY_MS = 400;

for (const { name: deviceName, width, height, insets } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height } });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await state.open(page);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: `build/screenshots/${deviceName}/${state.name}-${colorScheme}.png`,
          });
        }
      });
    }
  });
}
