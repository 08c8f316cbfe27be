import { PASSAGES } from './passages';

it('has at least 12 passages with distinct ids', () => {
  expect(new Set(PASSAGES.map(passage => passage.id)).size).toBe(PASSAGES.length);
  expect(PASSAGES.length).toBeGreaterThanOrEqual(12);
});

describe.each(PASSAGES)('$id', ({ text }) => {
  it('has at least 1,200 characters', () => {
    expect(text.length).toBeGreaterThanOrEqual(1200);
  });

  it('has only ASCII words of at most 15 characters, between single spaces', () => {
    expect(text.split(' ').filter(word => !/^[!-~]{1,15}$/.test(word))).toEqual([]);
  });

  it('starts each sentence with a capital, as the keyboard does', () => {
    expect(text).not.toMatch(/(^|[.?!] )[a-z]/);
  });
});
