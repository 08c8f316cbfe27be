import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 5199);
const outputDirectory = `build/e2e-${port}`;
const viteOptions = `--config dev/vite.config.mts --outDir ../${outputDirectory}/preview`;

export default defineConfig({
  outputDir: `${outputDirectory}/results`,
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    // A development build keeps React's warnings, which fail a test.
    command: `vite build --mode development --minify false --logLevel error ${viteOptions} && vite preview --port ${port} --strictPort ${viteOptions}`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 300_000,
  },
});
