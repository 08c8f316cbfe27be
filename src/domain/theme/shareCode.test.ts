import fc from 'fast-check';

import { createTheme } from '../../../test/factories';
import { themeStyleArbitrary } from '../../../test/themeStyleArbitrary';
import { FONT_IDS } from '../../data/fonts';
import { cleanThemeName } from './cleanThemeName';
import { createShareCode, encodeFrame, findSharedTheme } from './shareCode';
import { encodePayload, getFontCode } from './sharePayload';
import { KEY_STYLES, pickThemeStyle } from './theme';

const PARAMETERS = { seed: 4, numRuns: 300 };

const THEME = { name: 'Peach Fizz', style: pickThemeStyle(createTheme()) };
const CODE = 'KHX13WTBE08E2G0ZZX7AF8H4GYH293ZWB7QZHYHN0SB1CDM20HK9F9X25AJ4GM';

const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 30 })
  .filter(name => cleanThemeName(name) === name);

/** Returns a code with a valid checksum, whose payload has `bytes` at `offset`. */
function createAlteredCode(offset: number, bytes: number[]) {
  const payload = encodePayload(THEME);
  payload.set(bytes, offset);
  return `KHX1${encodeFrame(1, payload)}`;
}

describe('the version 1 format', () => {
  it('encodes a theme as the published code', () => {
    expect(createShareCode(THEME)).toBe(CODE);
  });

  it('gives each font its own code', () => {
    expect(new Set(FONT_IDS.map(getFontCode)).size).toBe(FONT_IDS.length);
  });

  it('keeps the published number of each key style', () => {
    const keyStyleCodes = KEY_STYLES.map(keyStyle => [
      keyStyle,
      encodePayload({ ...THEME, style: { ...THEME.style, keyStyle } })[2],
    ]);

    expect(Object.fromEntries(keyStyleCodes)).toEqual({ flat: 0, raised: 1, outline: 2, glow: 3 });
  });
});

describe('findSharedTheme', () => {
  it('returns any valid theme unchanged, whatever text surrounds its code', () => {
    fc.assert(
      fc.property(nameArbitrary, themeStyleArbitrary, fc.string(), (name, style, text) => {
        const message = `${text}${createShareCode({ name, style })}${text}`;

        expect(findSharedTheme(message)).toEqual({ theme: { name, style } });
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['wrapped', CODE.replace(/.{7}/g, '$&\r\n')],
    ['wrapped and quoted', `> > ${CODE.replace(/.{20}/g, '$&\n> > ')}\nThanks!`],
    ['in quotation marks', `Sam said “${CODE}”.`],
    ['in lower case', CODE.toLowerCase()],
    ['split by soft hyphens and zero-width spaces', CODE.replace(/.{9}/g, '$&\u00AD\u200B')],
    ['retyped with the letter O for zero', CODE.replaceAll('0', 'O')],
    ['after a truncated copy', `${CODE.slice(0, 30)}… ${CODE}`],
    ['at the end of 10,000 characters', CODE.padStart(10_000, '.')],
  ])('finds a code that is %s', (_description, text) => {
    expect(findSharedTheme(text)).toEqual({ theme: THEME });
  });

  it('never throws on arbitrary text', () => {
    const fragmentArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('KHX1', 'KHX9', '\uD83D'),
      fc.nat(CODE.length).map(length => CODE.slice(0, length)),
    );
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), fragments => {
        expect(() => findSharedTheme(fragments.join(''))).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('never throws on an arbitrary payload with a valid checksum', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 255, size: 'medium' }), bytes => {
        const payload = Uint8Array.of(...encodePayload(THEME).subarray(0, 2), ...bytes);

        expect(() => findSharedTheme(`KHX1${encodeFrame(1, payload)}`)).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('reports any changed character after the prefix as damage', () => {
    for (let index = 3; index < CODE.length; index++) {
      const text = CODE.slice(0, index) + (CODE[index] === '7' ? '8' : '7') + CODE.slice(index + 1);

      expect(findSharedTheme(text)).toEqual({ failure: 'damaged' });
    }
  });

  it('reports a code truncated at any length as damaged', () => {
    for (let length = 4; length < CODE.length; length++) {
      expect(findSharedTheme(CODE.slice(0, length))).toEqual({ failure: 'damaged' });
    }
  });

  it.each([
    ['not_found', 'Have you tried Keyhue 2? I love the pink hue.'],
    ['too_long', CODE.padStart(10_001, '.')],
    ['newer_version', `KHX2${encodeFrame(2, Uint8Array.of(1, 2, 3))}`],
    ['unknown_font', createAlteredCode(0, [0, 0])],
    ['damaged', createAlteredCode(3, [21])],
  ])('reports %s', (failure, text) => {
    expect(findSharedTheme(text)).toEqual({ failure });
  });

  it('strips control characters from the name', () => {
    const code = createAlteredCode(21, [0x00, 0xe2, 0x80, 0xae, 0x1b]);

    expect(findSharedTheme(code).theme?.name).toBe('Fizz');
  });
});
