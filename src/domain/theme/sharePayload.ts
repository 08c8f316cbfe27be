import { hex, utf8 } from '@scure/base';
import { str as calculateTextCrc32 } from 'crc-32';
import * as v from 'valibot';

import { FONT_IDS, type FontId } from '../../data/fonts';
import { cleanThemeName } from './cleanThemeName';
import { KEY_STYLES, themeStyleSchema, type KeyStyle, type ThemeStyle } from './theme';

export interface SharedTheme {
  /** Empty if the shared name consists of control characters. */
  name: string;
  style: ThemeStyle;
}

/** These numbers are part of the format in docs/sharing.md and must never change. */
const KEY_STYLE_CODES: Record<KeyStyle, number> = { flat: 0, raised: 1, outline: 2, glow: 3 };

const FONT_CODE_MODULUS = 2 ** 16;
const COLOR_BYTE_COUNT = 3;
const COLORS_OFFSET = 6;
const NAME_OFFSET = COLORS_OFFSET + 5 * COLOR_BYTE_COUNT;

/** Derives the code from the PostScript name, so the order of the font catalogue is irrelevant. */
export function getFontCode(fontId: FontId): number {
  return Math.abs(calculateTextCrc32(fontId)) % FONT_CODE_MODULUS;
}

export function encodePayload({ name, style }: SharedTheme): Uint8Array {
  const fontCode = getFontCode(style.fontFamily);
  const colors = [
    style.keyColor,
    style.keyTextColor,
    style.accentColor,
    style.backgroundColor,
    style.backgroundEndColor ?? style.backgroundColor,
  ];
  return Uint8Array.of(
    Math.floor(fontCode / 256),
    fontCode % 256,
    KEY_STYLE_CODES[style.keyStyle],
    style.cornerRadius,
    style.fontSize,
    style.backgroundEndColor === null ? 0 : 1,
    ...colors.flatMap(color => [...hex.decode(color.slice(1))]),
    ...utf8.decode(cleanThemeName(name)),
  );
}

/** Returns null for a font that this release lacks. Throws if `payload` is malformed. */
export function decodePayload(payload: Uint8Array): SharedTheme | null {
  const view = new DataView(payload.buffer, payload.byteOffset, payload.byteLength);
  const readColor = (index: number): string => {
    const offset = COLORS_OFFSET + index * COLOR_BYTE_COUNT;
    return `#${hex.encode(payload.subarray(offset, offset + COLOR_BYTE_COUNT))}`;
  };

  const fontFamily = FONT_IDS.find(fontId => getFontCode(fontId) === view.getUint16(0));
  if (fontFamily === undefined) {
    return null;
  }
  const style = v.parse(themeStyleSchema, {
    fontFamily,
    keyStyle: KEY_STYLES.find(keyStyle => KEY_STYLE_CODES[keyStyle] === view.getUint8(2)),
    cornerRadius: view.getUint8(3),
    fontSize: view.getUint8(4),
    keyColor: readColor(0),
    keyTextColor: readColor(1),
    accentColor: readColor(2),
    backgroundColor: readColor(3),
    backgroundEndColor: view.getUint8(5) === 0 ? null : readColor(4),
  });
  return { name: cleanThemeName(utf8.encode(payload.subarray(NAME_OFFSET))), style };
}
