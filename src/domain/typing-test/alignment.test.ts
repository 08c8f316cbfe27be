import fc from 'fast-check';

import { PASSAGES } from '../../data/passages';
import { createAlignment, getBestPath, updateAlignment } from './alignment';
import { getMarks } from './marks';
import { calculateAccuracy, calculateWpm } from './metrics';

const PASSAGE = "The boat left before dawn, and it didn't stop. Half-awake gulls followed.";
const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

function align(fieldText, passageText = PASSAGE) {
  return getBestPath(updateAlignment(createAlignment(passageText), fieldText));
}

function getCounts(fieldText, passageText = PASSAGE) {
  const { correctChars, typedChars } = align(fieldText, passageText);
  return [correctChars, typedChars];
}

const passageArbitrary = fc.constantFrom(...PASSAGES.map(passage => passage.text));
const typingArbitrary = fc.string({ unit: fc.constantFrom(...'The boat. \n’é😀'), maxLength: 60 });

describe('counts', () => {
  it.each([
    ['correct text', 'The boat left', [13, 13]],
    ['a wrong letter', 'The bxat left', [12, 13]],
    ['a wrong case', 'the boat left', [12, 13]],
    ['an extra letter', 'The booat left', [13, 14]],
    ['a missed letter', 'The bat left', [12, 12]],
    ['swapped letters', 'The baot left', [11, 13]],
    ['a missed space', 'The boatleft', [12, 12]],
    ['an extra space', 'The bo at left', [13, 14]],
    ['a letter for a space', 'The boatvleft', [12, 13]],
    ['a skipped word', 'The left before', [15, 15]],
    ['an abandoned word', 'The boat left be dawn,', [22, 22]],
    ['a repeated word', 'The boat boat left before dawn,', [26, 31]],
    ['an emoji', 'The 😀oat left', [12, 13]],
    ['a letter with a combining accent', 'The\u0301 boat', [7, 8]],
    ['leading spaces', '   The', [3, 3]],
    ['repeated spaces', 'The    boat', [8, 8]],
    ['a line break for a space', 'The\nboat', [8, 8]],
    ['a no-break space', 'The\u00A0boat', [8, 8]],
    ['a double-space full stop', 'The. boat', [8, 8]],
    ['the capital after a double-space full stop', 'The. Boat', [8, 8]],
    ['a full stop for a comma', 'The boat left before dawn. and', [29, 30]],
    ['a held space', ' '.repeat(300), [0, 0]],
  ])('scores %s', (_, fieldText, expectedCounts) => {
    expect(getCounts(fieldText)).toEqual(expectedCounts);
  });

  it('counts a full stop that the passage has', () => {
    expect(getCounts('Go. Now', 'Go. Now or never')).toEqual([7, 7]);
  });

  it.each([
    ['didn’t', "didn't"],
    ['“go”', '"go"'],
    ['a–b—c‑d', 'a-b-c-d'],
  ])('treats %s as %s', (fieldText, passageText) => {
    expect(align(fieldText, passageText).correctChars).toBe(passageText.length);
  });
});

describe('marks', () => {
  it.each([
    ['a wrong letter as soon as it is typed', 'Tx', 'cw'],
    ['a missed letter', 'The bat ', 'cccccsccc'],
    ['a skipped word', 'The left', 'ccccssssscccc'],
    ['the letter after an extra one', 'The bxoat', 'cccccecc'],
  ])('mark %s', (_, fieldText, expectedMarks) => {
    expect(getMarks(align(fieldText), { startIndex: 0, text: PASSAGE })).toBe(expectedMarks);
  });

  it('cover only the range, also inside a skipped word', () => {
    expect(getMarks(align('The left'), { startIndex: 7, text: 't le' })).toBe('sscc');
  });
});

const SLIPS = {
  'missed character': (text, index) => text.slice(0, index) + text.slice(index + 1),
  'extra letter': (text, index) => `${text.slice(0, index)}e${text.slice(index)}`,
  'extra space': (text, index) => `${text.slice(0, index)} ${text.slice(index)}`,
  'mistyped letter': (text, index) => `${text.slice(0, index)}t${text.slice(index + 1)}`,
  'mistyped space': (text, index) => `${text.slice(0, index)} ${text.slice(index + 1)}`,
  'skipped word': (text, index) =>
    text.slice(0, text.lastIndexOf(' ', index) + 1) + text.slice(text.indexOf(' ', index + 1) + 1),
};

describe.each(Object.entries(SLIPS))('one %s', (_, addSlip) => {
  it('scores at least 48 WPM and 95% over 250 characters in 60 s', () => {
    fc.assert(
      fc.property(passageArbitrary, fc.nat(249), (passageText, index) => {
        const path = align(addSlip(passageText, index).slice(0, 250), passageText);

        expect(calculateWpm(path.correctChars, 60)).toBeGreaterThanOrEqual(48);
        expect(calculateAccuracy(path.correctChars, path.typedChars)).toBeGreaterThanOrEqual(95);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is back in step within two words', () => {
    fc.assert(
      fc.property(passageArbitrary, fc.nat(249), (passageText, index) => {
        const wordEndIndex = passageText.indexOf(' ', index + 1);
        const endIndex =
          wordEndIndex + passageText.slice(wordEndIndex).match(/^ \S+ \S+ /)[0].length;

        const path = align(addSlip(passageText.slice(0, endIndex), index), passageText);

        expect(path.passageIndex).toBe(endIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('scores random letters under 30% accuracy', () => {
  const letterArbitrary = fc.noBias(fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'));
  const lettersArbitrary = fc.string({ unit: letterArbitrary, minLength: 100, maxLength: 250 });
  fc.assert(
    fc.property(passageArbitrary, lettersArbitrary, (passageText, letters) => {
      expect(calculateAccuracy(...getCounts(letters, passageText))).toBeLessThan(30);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps accuracy within 0 to 100', () => {
  fc.assert(
    fc.property(typingArbitrary, fieldText => {
      const accuracy = calculateAccuracy(...getCounts(fieldText));

      expect(accuracy).toBeGreaterThanOrEqual(0);
      expect(accuracy).toBeLessThanOrEqual(100);
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores the counts after typing and deleting', () => {
  fc.assert(
    fc.property(typingArbitrary, typingArbitrary, (keptText, deletedText) => {
      const extended = updateAlignment(createAlignment(PASSAGE), keptText + deletedText);

      const { correctChars, typedChars } = getBestPath(updateAlignment(extended, keptText));

      expect([correctChars, typedChars]).toEqual(getCounts(keptText));
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives the same counts whatever edits led to the text', () => {
  fc.assert(
    fc.property(fc.array(typingArbitrary, { minLength: 1, maxLength: 4 }), fieldTexts => {
      const path = getBestPath(fieldTexts.reduce(updateAlignment, createAlignment(PASSAGE)));

      expect([path.correctChars, path.typedChars]).toEqual(getCounts(fieldTexts.at(-1)));
    }),
    PROPERTY_OPTIONS,
  );
});
