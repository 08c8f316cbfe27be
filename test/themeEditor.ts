import { fireEvent, screen } from '@testing-library/react-native';

import { createTheme } from './factories';
import type { InMemoryStorage } from './InMemoryStorage';
import { pressButton, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function openNewTheme(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressButton('New theme');
  return app;
}

/** Opens the editor on the stored theme "Peach Fizz". */
export async function openStoredTheme(options?: RenderOptions) {
  const app = await renderApp({ themes: [createTheme()], ...options });
  await pressButton(/^Peach Fizz/);
  await pressButton('Edit');
  return app;
}

export async function chooseOption(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getStoredThemes(storage: InMemoryStorage) {
  return storage.parseDocument('themes').themes;
}
