import type { ImportFailure } from '../domain/theme/shareCode';

export const sharingStrings = {
  formatMessage: (name: string, code: string): string =>
    `Try my keyboard theme “${name}”. Copy this message, open Keyhue, and tap Import on Themes.\n\n${code}`,
  title: 'Import',
  introTitle: 'Got a theme from a friend?',
  introMessage: 'Paste their whole message. Keyhue finds the theme code inside it.',
  shareHelpTitle: 'Want to send one of yours?',
  shareHelpMessage: 'Open it from My themes and tap Share.',
  fieldLabel: 'Message or theme code',
  placeholder: 'Touch and hold here, then tap Paste',
  clear: 'Clear',
  openInEditor: 'Open in editor',
  pasteAnother: 'Paste a different one',
  nothingSaved: 'Nothing is saved until you tap Save.',
  unnamedTheme: 'Shared theme',
  formatFound: (name: string): string => `Found “${name}”`,
  failures: {
    not_found: 'No theme code here. Paste the whole message, with the code that starts with KHX.',
    damaged: 'This code is damaged or cut short. Copy the whole message and paste it again.',
    newer_version: 'This theme is from a newer Keyhue. Update the app to import it.',
    unknown_font:
      "This theme uses a font that your Keyhue doesn't have. Update the app to import it.",
    too_long: 'That text is over 10,000 characters. Paste just the message with the theme code.',
  } satisfies Record<ImportFailure, string>,
};
