import { cleanThemeName } from './cleanThemeName';

it.each([
  ['trims spaces', '  Dawn ', 'Dawn'],
  ['replaces a line break with a space', 'Late\r\nNight', 'Late Night'],
  ['removes control characters', 'Da\u0000w\u202En\u200B', 'Dawn'],
  ['removes an unpaired surrogate', 'Dawn\uD83D', 'Dawn'],
  ['keeps a joined emoji', '👩‍🚀', '👩‍🚀'],
])('%s', (_description, name, expected) => {
  expect(cleanThemeName(name)).toBe(expected);
});
