import fc from 'fast-check';

import { createThemes } from '../../../test/factories';
import { collectNameKeys, createUnusedName, filterThemesByName, getNameKey } from './themeName';

function createNameKeys(...names) {
  return collectNameKeys(names.map(name => ({ name })));
}

describe('getNameKey', () => {
  it.each([
    ['case', 'Ocean', 'oCEAN'],
    ['surrounding spaces', 'Ocean', '  Ocean\u00A0'],
    ['Unicode normalization', 'Caf\u00E9', 'Cafe\u0301'],
    ['case that changes the length', 'Straße', 'STRASSE'],
  ])('ignores %s', (_difference, firstName, secondName) => {
    expect(getNameKey(firstName)).toBe(getNameKey(secondName));
  });

  it('distinguishes accented letters', () => {
    expect(getNameKey('Café')).not.toBe(getNameKey('Cafe'));
  });
});

describe('createUnusedName', () => {
  it('keeps an unused name', () => {
    expect(createUnusedName('My theme', createNameKeys('Other'))).toBe('My theme');
  });

  it('appends the first unused number', () => {
    expect(createUnusedName('My theme', createNameKeys('my theme', 'My theme 2'))).toBe(
      'My theme 3',
    );
  });

  it('numbers after the suffix', () => {
    expect(createUnusedName('Neon', createNameKeys('Neon copy'), ' copy')).toBe('Neon copy 2');
  });

  it('shortens the base name by code points to fit the suffix', () => {
    expect(createUnusedName('🌙'.repeat(30), new Set(), ' copy')).toBe(`${'🌙'.repeat(25)} copy`);
  });

  it('leaves one space before the suffix when the cut follows a space', () => {
    const name = createUnusedName(`${'a'.repeat(24)} bcdef`, new Set(), ' copy');

    expect(name).toBe(`${'a'.repeat(24)} copy`);
  });

  it('returns distinct names of at most 30 code points for any base name', () => {
    const baseNames = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
    fc.assert(
      fc.property(baseNames, baseName => {
        const names = [];
        for (let index = 0; index < 12; index++) {
          names.push(createUnusedName(baseName, createNameKeys(...names), ' copy'));
        }
        expect(createNameKeys(...names).size).toBe(12);
        expect(names.filter(name => [...name].length > 30)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('filterThemesByName', () => {
  it('matches part of a name regardless of case and surrounding spaces', () => {
    const matches = filterThemesByName(createThemes(12), ' EME 1 ');

    expect(matches.map(theme => theme.name)).toEqual([
      'Theme 1',
      'Theme 10',
      'Theme 11',
      'Theme 12',
    ]);
  });
});
