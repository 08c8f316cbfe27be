import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

import { getFont, type FontId } from '../../src/data/fonts';
import type { FontMetrics, GlyphBounds } from '../../src/domain/keyboard/placeLabel';

const UNITS_PER_EM = 1000;
const FALLBACK_FONT_ID: FontId = 'Inter-Medium';
const ICON_FONT_PATH = 'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export interface LabelTexts {
  /** Characters and words, which are drawn in the theme font where it has their glyphs. */
  themedTexts: string[];
  /** Icons and shift symbols, which look the same in every theme. */
  iconTexts: string[];
}

function openFont(filePath: string): Font {
  return create(readFileSync(filePath)) as Font;
}

function openThemeFont(fontId: FontId): Font {
  return openFont(`assets/fonts/${getFont(fontId).file}`);
}

function hasGlyphs(font: Font, text: string): boolean {
  return Array.from(text).every(character => font.hasGlyphForCodePoint(character.codePointAt(0)!));
}

/** Measures the outlines, because the bounding boxes stored in Ionicons are inaccurate. */
function measureText(font: Font, text: string): GlyphBounds {
  const { glyphs, positions } = font.layout(text);
  let penX = 0;
  const boxes = glyphs.map((glyph, index) => {
    const { minX, minY, maxX, maxY } = glyph.path.bbox;
    const box = { minX: penX + minX, minY, maxX: penX + maxX, maxY };
    penX += positions[index]!.xAdvance;
    return box;
  });
  const scale = UNITS_PER_EM / font.unitsPerEm;
  return [
    Math.floor(Math.min(...boxes.map(box => box.minX)) * scale),
    Math.floor(Math.min(...boxes.map(box => box.minY)) * scale),
    Math.ceil(Math.max(...boxes.map(box => box.maxX)) * scale),
    Math.ceil(Math.max(...boxes.map(box => box.maxY)) * scale),
  ];
}

/** Returns the baseline midway between those that centre lowercase and uppercase letters. */
function getBaselineOffset(font: Font): number {
  const [, , , xHeight] = measureText(font, 'x');
  const [, , , capHeight] = measureText(font, 'H');
  return Math.round((xHeight + capHeight) / 4);
}

export function buildFontMetrics(fontId: FontId, texts: LabelTexts): FontMetrics {
  const themeFont = openThemeFont(fontId);
  const fallbackFont = openThemeFont(FALLBACK_FONT_ID);
  const iconFont = openFont(ICON_FONT_PATH);
  const boundsByFamily = new Map<string, Record<string, GlyphBounds>>();

  function addText(text: string, candidateFonts: Font[]): void {
    const font = candidateFonts.find(candidate => hasGlyphs(candidate, text));
    if (!font) {
      throw new Error(`no bundled font has the glyphs of label "${text}"`);
    }
    const fontFamily = font.postscriptName!;
    const bounds = boundsByFamily.get(fontFamily) ?? {};
    bounds[text] = measureText(font, text);
    boundsByFamily.set(fontFamily, bounds);
  }

  texts.themedTexts.forEach(text => addText(text, [themeFont, fallbackFont]));
  texts.iconTexts.forEach(text => addText(text, [iconFont, fallbackFont]));
  return {
    baselineOffset: getBaselineOffset(themeFont),
    faces: Array.from(boundsByFamily, ([fontFamily, bounds]) => ({ fontFamily, bounds })),
  };
}
