import { isPaste } from './fieldText';

it.each([
  ['a glide word with its space', 'The ', 'The extraordinarily ', false],
  ['one word of 21 characters', '', 'a'.repeat(21), false],
  ['several words of 20 characters', 'The ', 'The boat left before daw', false],
  ['several words of 21 characters', 'The ', 'The boat left before dawn', true],
  ['one word of 41 characters', '', 'a'.repeat(41), true],
  ['a suggestion that replaces a word', 'The boat left bfore', 'The boat left before ', false],
  [
    'a correction far from the end',
    'Teh boat left before dawn, and',
    'The boat left before dawn, and',
    false,
  ],
  ['a replacement of the whole text', 'x'.repeat(30), 'The boat left before dawn', true],
  ['a long deletion', 'The boat left before dawn, and', 'The', false],
])('classifies %s', (_, previousText, text, expected) => {
  expect(isPaste(previousText, text)).toBe(expected);
});
