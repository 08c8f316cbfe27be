import sizes from '../../../keyboards/sizes.json';
import generatedMetrics from '../../data/fontMetrics.generated.json';
import type { FontId } from '../../data/fonts';
import type { Appearance } from '../theme/resolveAppearance';
import { insetFrame, roundFrame, type Frame } from './frame';
import type { KeyLabel } from './keyLabel';

/** Font metrics are in thousandths of the font size. */
export const UNITS_PER_EM = 1000;

/** The inset, per point of corner radius, at which a rectangle clears the rounded corners. */
const CORNER_INSET_RATIO = 1 - Math.SQRT1_2;

/** Relative to the text origin, with y pointing up. */
export type GlyphBounds = [minX: number, minY: number, maxX: number, maxY: number];

export interface FontMetrics {
  /** Distance from a key's centre down to the baseline. */
  baselineOffset: number;
  /** The theme font, then the fonts that draw icons and the characters that it lacks. */
  faces: { fontFamily: string; bounds: Record<string, GlyphBounds> }[];
}

/** Text that starts at `x`, on the baseline at `baselineY`. */
export interface PlacedLabel {
  text: string;
  fontFamily: string;
  fontSize: number;
  x: number;
  baselineY: number;
}

const FONT_METRICS = generatedMetrics as unknown as Record<FontId, FontMetrics>;

function getPreferredSize(label: KeyLabel, themeFontSize: number): number {
  switch (label.style) {
    case 'character':
      return themeFontSize;
    case 'word':
      return themeFontSize * sizes.label.wordScale;
    case 'icon':
      return sizes.label.iconSize;
  }
}

/** Returns the largest font size at which `extent`, in font units, fits `availableLength`. */
function getMaxFontSize(availableLength: number, extent: number): number {
  return extent > 0 ? (availableLength * UNITS_PER_EM) / extent : Infinity;
}

/** Centres `label` in the key at `frame`, and shrinks it only where its glyphs would not fit. */
export function placeLabel(
  label: KeyLabel,
  frame: Frame,
  appearance: Pick<Appearance, 'fontFamily' | 'fontSize' | 'cornerRadius'>,
  labelScale: number,
): PlacedLabel {
  const metrics = FONT_METRICS[appearance.fontFamily];
  const face = metrics.faces.find(({ bounds }) => label.text in bounds);
  const bounds = face?.bounds[label.text];
  if (!face || !bounds) {
    throw new Error(`label has no glyph bounds in ${appearance.fontFamily}; run npm run generate`);
  }
  const [minX, minY, maxX, maxY] = bounds;

  const { radius } = roundFrame(frame, appearance.cornerRadius);
  const padding = Math.max(sizes.label.minPadding, radius * CORNER_INSET_RATIO);
  const box = insetFrame(frame, padding, padding);
  const centerY = box.y + box.height / 2;
  const preferredSize = Math.min(
    getPreferredSize(label, appearance.fontSize) * labelScale,
    frame.height * sizes.label.maxHeightFraction,
  );
  let fontSize = Math.min(preferredSize, getMaxFontSize(box.width, maxX - minX));
  let baselineY: number;
  if (label.style === 'character') {
    baselineY = centerY + (preferredSize * metrics.baselineOffset) / UNITS_PER_EM;
    fontSize = Math.min(
      fontSize,
      getMaxFontSize(baselineY - box.y, maxY),
      getMaxFontSize(box.y + box.height - baselineY, -minY),
    );
  } else {
    const offset = label.style === 'icon' ? (minY + maxY) / 2 : metrics.baselineOffset;
    const halfExtent = Math.max(maxY - offset, offset - minY);
    fontSize = Math.min(fontSize, getMaxFontSize(box.height / 2, halfExtent));
    baselineY = centerY + (fontSize * offset) / UNITS_PER_EM;
  }
  const x = box.x + box.width / 2 - (fontSize * (minX + maxX)) / 2 / UNITS_PER_EM;
  return { text: label.text, fontFamily: face.fontFamily, fontSize, x, baselineY };
}
