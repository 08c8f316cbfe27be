import { getDecorationShape, type RoundedFrame } from '../../domain/keyboard/frame';
import type { PlacedLabel } from '../../domain/keyboard/placeLabel';
import type { Appearance, KeyDecoration, KeyPaint } from '../../domain/theme/resolveAppearance';

export interface PaintedShape {
  shape: RoundedFrame;
  paint: KeyPaint;
}

export interface PaintedLabel {
  label: PlacedLabel;
  paint: KeyPaint;
}

/** One SVG path. A `strokeWidth` of 0 fills it. */
export interface PathLayer {
  pathData: string;
  color: string;
  opacity: number;
  strokeWidth: number;
}

/** One SVG text element, with a position for each character or a single one for a word. */
export interface TextRun {
  text: string;
  /** Space-separated coordinates. */
  x: string;
  y: string;
  fontFamily: string;
  fontSize: number;
  paint: KeyPaint;
}

/** A keyboard as few native views: one path per fill or decoration, one run per label style. */
export interface KeyDrawing {
  layers: PathLayer[];
  textRuns: TextRun[];
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatRoundedRectangle(shape: RoundedFrame): string {
  const radius = roundToHundredths(shape.radius);
  const width = roundToHundredths(shape.width - 2 * shape.radius);
  const height = roundToHundredths(shape.height - 2 * shape.radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${roundToHundredths(shape.x + shape.radius)} ${roundToHundredths(shape.y)}` +
    `h${width}${arc} ${radius} ${radius}v${height}${arc} ${-radius} ${radius}` +
    `h${-width}${arc} ${-radius} ${-radius}v${-height}${arc} ${radius} ${-radius}z`
  );
}

function createDecorationLayer(shapes: PaintedShape[], decoration: KeyDecoration): PathLayer {
  const { color, opacity, strokeWidth } = decoration;
  const pathData = shapes
    .map(({ shape }) => formatRoundedRectangle(getDecorationShape(shape, decoration)))
    .join('');
  return { pathData, color, opacity, strokeWidth };
}

function createFillLayers(shapes: PaintedShape[]): PathLayer[] {
  const pathDataByColor = new Map<string, string>();
  for (const { shape, paint } of shapes) {
    const pathData = pathDataByColor.get(paint.fillColor) ?? '';
    pathDataByColor.set(paint.fillColor, pathData + formatRoundedRectangle(shape));
  }
  return Array.from(pathDataByColor, ([color, pathData]) => ({
    pathData,
    color,
    opacity: 1,
    strokeWidth: 0,
  }));
}

function createTextRuns(labels: PaintedLabel[]): TextRun[] {
  const runsByStyle = new Map<string, TextRun>();
  for (const { label, paint } of labels) {
    const { text, fontFamily, fontSize } = label;
    const x = String(roundToHundredths(label.x));
    const y = String(roundToHundredths(label.baselineY));
    const word = text.length > 1 ? text : '';
    const styleKey = `${fontFamily} ${fontSize} ${paint.labelColor} ${word}`;
    const run = runsByStyle.get(styleKey);
    if (run) {
      // The space prevents ligatures and kerning between neighbouring keys; it has a position too.
      run.text += ` ${text}`;
      run.x += ` ${x} ${x}`;
      run.y += ` ${y} ${y}`;
    } else {
      runsByStyle.set(styleKey, { text, x, y, fontFamily, fontSize, paint });
    }
  }
  return [...runsByStyle.values()];
}

export function createKeyDrawing(
  shapes: PaintedShape[],
  labels: PaintedLabel[],
  { underlays, borders }: Pick<Appearance, 'underlays' | 'borders'>,
): KeyDrawing {
  return {
    layers: [
      ...underlays.map(underlay => createDecorationLayer(shapes, underlay)),
      ...createFillLayers(shapes),
      ...borders.map(border => createDecorationLayer(shapes, border)),
    ],
    textRuns: createTextRuns(labels),
  };
}
