import { MAX_FONT_SCALE } from '../../styles/typography';

const FONT_SIZE = 21;
const MIN_FONT_SIZE = 15;
const WIDE_FONT_SIZE = 24;
const WIDE_MIN_WIDTH = 520;
/** The advance width of JetBrains Mono, as a fraction of the font size. */
const CHAR_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.9;
const MIN_COLUMN_COUNT = 16;
const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 5;

/** The character cells of the passage. */
export interface PassageGrid {
  fontSize: number;
  charWidth: number;
  lineHeight: number;
}

/** Follows the system font scale, as far as the longest word and two lines still fit. */
export function chooseFontSize(width: number, height: number, fontScale: number): number {
  const baseFontSize = width >= WIDE_MIN_WIDTH ? WIDE_FONT_SIZE : FONT_SIZE;
  const fittedFontSize = Math.min(
    baseFontSize * Math.min(fontScale, MAX_FONT_SCALE),
    width / MIN_COLUMN_COUNT / CHAR_WIDTH_RATIO,
    height / MIN_LINE_COUNT / LINE_HEIGHT_RATIO,
  );
  return Math.max(MIN_FONT_SIZE, Math.floor(fittedFontSize));
}

export function createPassageGrid(fontSize: number, measuredCharWidth?: number): PassageGrid {
  return {
    fontSize,
    charWidth: measuredCharWidth ?? fontSize * CHAR_WIDTH_RATIO,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}

export function countVisibleLines(height: number, { lineHeight }: PassageGrid): number {
  return Math.min(MAX_LINE_COUNT, Math.max(MIN_LINE_COUNT, Math.floor(height / lineHeight)));
}
