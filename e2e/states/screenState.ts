import type { Page } from '@playwright/test';

/** A state of a screen. Each one is photographed, and checked for accessibility. */
export interface ScreenState {
  name: string;
  /** Opens the app and resolves once the state is on screen. */
  open(page: Page): Promise<void>;
}
