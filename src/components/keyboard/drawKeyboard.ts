import sizes from '../../../keyboards/sizes.json';
import { roundFrame, type Frame } from '../../domain/keyboard/frame';
import type { EmojiCategoryId, ShiftState } from '../../domain/keyboard/key';
import {
  getCategoryIndicatorFrame,
  type Key,
  type KeyGeometry,
} from '../../domain/keyboard/keyGeometry';
import { getKeyLabel } from '../../domain/keyboard/keyLabel';
import { placeLabel } from '../../domain/keyboard/placeLabel';
import { BLACK } from '../../domain/theme/color';
import type { Appearance, KeyPaints } from '../../domain/theme/resolveAppearance';
import { createKeyDrawing, type KeyDrawing } from './keyDrawing';

export interface KeyboardScene {
  geometry: KeyGeometry;
  appearance: Appearance;
  shiftState: ShiftState;
}

function getKeyPaints(key: Key, { appearance, shiftState }: KeyboardScene): KeyPaints {
  const isCapsLock = key.kind === 'shift' && shiftState === 'locked';
  return appearance.keyPaints[isCapsLock ? 'action' : key.role];
}

/** Draws `keys` as separate keys, all idle or all pressed. */
export function drawKeys(
  keys: Key[],
  scene: KeyboardScene,
  keyState: keyof KeyPaints = 'idle',
): KeyDrawing {
  const { geometry, appearance, shiftState } = scene;
  const paintedKeys = keys.map(key => ({
    shape: roundFrame(key.frame, appearance.cornerRadius),
    label: placeLabel(getKeyLabel(key, shiftState), key.frame, appearance, geometry.labelScale),
    paint: getKeyPaints(key, scene)[keyState],
  }));
  return createKeyDrawing(paintedKeys, paintedKeys, appearance);
}

/** Draws the emoji categories as one wide key, then the selected category's indicator on it. */
export function drawCategoryBar(
  barFrame: Frame,
  selectedCategoryId: EmojiCategoryId,
  { geometry, appearance }: KeyboardScene,
): KeyDrawing[] {
  const { character, action } = appearance.keyPaints;
  const icons = geometry.keys
    .filter(key => key.kind === 'emojiCategory')
    .map(key => {
      const frame = getCategoryIndicatorFrame(key);
      return {
        shape: roundFrame(frame, frame.width),
        label: placeLabel(getKeyLabel(key, 'off'), frame, appearance, geometry.labelScale),
        paint: key.id === selectedCategoryId ? action.idle : character.idle,
      };
    });
  const bar = { shape: roundFrame(barFrame, appearance.cornerRadius), paint: character.idle };
  const indicators = icons.filter(icon => icon.paint === action.idle);
  return [
    createKeyDrawing([bar], [], appearance),
    createKeyDrawing(indicators, icons, { underlays: [], borders: [] }),
  ];
}

/** Draws an enlarged copy of a pressed character key above it, joined to an anchor that covers the key. */
export function drawPopup(key: Key, scene: KeyboardScene): KeyDrawing {
  const { geometry, appearance, shiftState } = scene;
  const { overhang, transitionHeight, screenMargin, maxCornerRadius, labelScale } = sizes.popup;
  const { frame } = key;
  const width = frame.width + 2 * overhang;
  const labelFrame = {
    x: Math.min(Math.max(frame.x - overhang, screenMargin), geometry.width - width - screenMargin),
    y: Math.max(frame.y - frame.height - transitionHeight, screenMargin),
    width,
    height: frame.height + transitionHeight / 2,
  };
  const anchorFrame = { ...frame, y: labelFrame.y, height: frame.y + frame.height - labelFrame.y };
  const paint = getKeyPaints(key, scene).pressed;
  const label = getKeyLabel(key, shiftState);
  const shadows = sizes.popup.shadowStrokeWidths.map(strokeWidth => ({
    offsetY: sizes.popup.shadowOffsetY,
    outset: 0,
    strokeWidth,
    color: BLACK,
    opacity: sizes.popup.shadowOpacity,
  }));
  // Drawn outside and below the fills, a border outlines the union of both frames.
  const outlines = appearance.borders.map(border => ({ ...border, outset: -border.outset }));
  return createKeyDrawing(
    [
      { shape: roundFrame(anchorFrame, appearance.cornerRadius), paint },
      { shape: roundFrame(labelFrame, Math.min(appearance.cornerRadius, maxCornerRadius)), paint },
    ],
    [{ label: placeLabel(label, labelFrame, appearance, geometry.labelScale * labelScale), paint }],
    { underlays: [...shadows, ...outlines], borders: [] },
  );
}
