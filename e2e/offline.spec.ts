import { SCREEN_STATES } from './states';
import { expect, test } from './support/test';

/** The preview's page, script, style sheet and fonts. A phone has all of them in the app bundle. */
const PREVIEW_FILE_PATTERN = /^\/(assets\/[\w.-]+\.(js|css|ttf|png))?$/;

for (const state of SCREEN_STATES) {
  test(`acceptance check 12: ${state.name} requests only the preview's own files`, async ({
    page,
    baseURL,
  }) => {
    const unexpectedUrls: string[] = [];
    page.on('websocket', socket => unexpectedUrls.push(socket.url()));
    await page.route('**/*', route => {
      const url = new URL(route.request().url());
      if (url.origin === baseURL && PREVIEW_FILE_PATTERN.test(url.pathname)) {
        return route.continue();
      }
      unexpectedUrls.push(url.href);
      return route.abort();
    });

    await state.open(page);

    expect(unexpectedUrls).toEqual([]);
  });
}
