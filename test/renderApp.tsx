import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/context/services';
import { createDocuments, type StoredContent } from './factories';
import { createFakeServices } from './fakeServices';
import { InMemoryStorage } from './InMemoryStorage';

interface RenderOptions extends StoredContent {
  /** Replaces the storage that is built from `themes`, `results` and `settings`. */
  storage?: InMemoryStorage;
  services?: Partial<Services>;
}

/** Renders the whole app with fakes. By default setup is completed and Themes is shown. */
export async function renderApp(options: RenderOptions = {}) {
  const storage = options.storage ?? new InMemoryStorage(createDocuments(options));
  const services = createFakeServices({ sharedStorage: storage, ...options.services });
  await render(<App services={services} />);
  return { storage, services };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
