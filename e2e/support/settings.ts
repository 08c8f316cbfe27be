import type { FileChooser, Page } from '@playwright/test';

import { getButton, openApp, openTab } from './test';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/v1/backup.json';

export async function openSettings(page: Page, query = 'scenario=sample'): Promise<void> {
  await openApp(page, query);
  await openTab(page, 'Settings');
  await page.getByRole('heading', { name: 'Sound and touch' }).waitFor();
}

export async function restoreFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Restore,/).click();
  await (await fileChooser).setFiles(file);
}

export function createJsonFile(text: string) {
  return { name: 'file.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}
