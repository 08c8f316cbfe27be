import type { FontId } from '../../data/fonts';
import {
  BLACK,
  findNearestShade,
  getContrastRatio,
  getLuminance,
  mixColors,
  pickBlackOrWhite,
} from './color';
import type { ThemeStyle } from './theme';

export type KeyRole = 'character' | 'function' | 'action';

export interface KeyPaint {
  fillColor: string;
  labelColor: string;
  /** Blur radius of a text shadow in `labelColor`; 0 for none. */
  labelGlowRadius: number;
}

export interface KeyPaints {
  idle: KeyPaint;
  pressed: KeyPaint;
}

/** A copy of the key's rounded rectangle, moved down by `offsetY` and grown by `outset`. */
export interface KeyDecoration {
  offsetY: number;
  outset: number;
  /** Width of a stroke centred on the rectangle's edge; 0 fills the rectangle. */
  strokeWidth: number;
  color: string;
  opacity: number;
}

/** A theme resolved for drawing. The keyboards read this shape from the settings document. */
export interface Appearance {
  backgroundColor: string;
  /** Equal to `backgroundColor` for a solid background. */
  backgroundEndColor: string;
  fontFamily: FontId;
  fontSize: number;
  cornerRadius: number;
  keyPaints: Record<KeyRole, KeyPaints>;
  /** Drawn in order before the key's fill. */
  underlays: KeyDecoration[];
  /** Drawn in order after the key's fill. */
  borders: KeyDecoration[];
}

const MIN_LABEL_CONTRAST = 4.5;
const MIN_PRESSED_CONTRAST = 1.3;
const FUNCTION_KEY_ACCENT_AMOUNT = 0.18;
const PRESSED_KEY_MIX_AMOUNTS = [0.3, 0.2, 0.45, 0.6];
const RAISED_EDGE_BLACK_AMOUNT = 0.32;
const LABEL_GLOW_RADIUS = 5;
const GLOW_STROKES = [
  { strokeWidth: 8, opacity: 0.07 },
  { strokeWidth: 5, opacity: 0.12 },
  { strokeWidth: 2.5, opacity: 0.24 },
];

/**
 * Returns the first mix of `fillColor` towards one of `targetColors` that is visibly different,
 * and prefers one that `isReadable` accepts.
 */
function derivePressedFill(
  fillColor: string,
  targetColors: string[],
  isReadable: (color: string) => boolean,
): string {
  const visibleMixes = targetColors
    .flatMap(target => PRESSED_KEY_MIX_AMOUNTS.map(amount => mixColors(fillColor, target, amount)))
    .filter(color => getContrastRatio(color, fillColor) >= MIN_PRESSED_CONTRAST);
  return (
    visibleMixes.find(isReadable) ??
    visibleMixes[0] ??
    findNearestShade(fillColor, fillColor, MIN_PRESSED_CONTRAST)
  );
}

function derivePaints(
  style: ThemeStyle,
  idleFillColor: string,
  textColor: string,
  minLabelContrast: number,
): KeyPaints {
  const createPaint = (fillColor: string): KeyPaint => {
    const labelColor = findNearestShade(textColor, fillColor, minLabelContrast);
    const hasGlow = style.keyStyle === 'glow' && getLuminance(labelColor) > getLuminance(fillColor);
    return { fillColor, labelColor, labelGlowRadius: hasGlow ? LABEL_GLOW_RADIUS : 0 };
  };
  const pressedFillColor = derivePressedFill(
    idleFillColor,
    [style.accentColor, textColor, pickBlackOrWhite(textColor)],
    color => getContrastRatio(textColor, color) >= minLabelContrast,
  );
  return { idle: createPaint(idleFillColor), pressed: createPaint(pressedFillColor) };
}

function createBorder(color: string, strokeWidth: number): KeyDecoration {
  return { offsetY: 0, outset: -strokeWidth / 2, strokeWidth, color, opacity: 1 };
}

function deriveDecorations(style: ThemeStyle): Pick<Appearance, 'underlays' | 'borders'> {
  switch (style.keyStyle) {
    case 'flat':
      return { underlays: [], borders: [] };
    case 'raised': {
      // Over a gradient, translucent black darkens each row's own background.
      const opacity = RAISED_EDGE_BLACK_AMOUNT;
      return {
        underlays: [{ offsetY: 2, outset: 0, strokeWidth: 0, color: BLACK, opacity }],
        borders: [],
      };
    }
    case 'outline':
      return { underlays: [], borders: [createBorder(style.accentColor, 1)] };
    case 'glow':
      return {
        underlays: GLOW_STROKES.map(stroke => ({
          offsetY: 0,
          outset: 0,
          color: style.accentColor,
          ...stroke,
        })),
        borders: [createBorder(style.accentColor, 1.5)],
      };
  }
}

export function resolveAppearance(style: ThemeStyle): Appearance {
  const { keyColor, keyTextColor, accentColor } = style;
  const functionKeyColor = mixColors(keyColor, accentColor, FUNCTION_KEY_ACCENT_AMOUNT);
  const keyLabelContrast = Math.min(MIN_LABEL_CONTRAST, getContrastRatio(keyTextColor, keyColor));
  return {
    backgroundColor: style.backgroundColor,
    backgroundEndColor: style.backgroundEndColor ?? style.backgroundColor,
    fontFamily: style.fontFamily,
    fontSize: style.fontSize,
    cornerRadius: style.cornerRadius,
    keyPaints: {
      character: derivePaints(style, keyColor, keyTextColor, keyLabelContrast),
      function: derivePaints(style, functionKeyColor, keyTextColor, keyLabelContrast),
      action: derivePaints(style, accentColor, pickBlackOrWhite(accentColor), MIN_LABEL_CONTRAST),
    },
    ...deriveDecorations(style),
  };
}
