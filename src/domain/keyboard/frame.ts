import type { KeyDecoration } from '../theme/resolveAppearance';

/** A rectangle in points, with the origin at the keyboard's top left corner. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RoundedFrame extends Frame {
  radius: number;
}

export function insetFrame(frame: Frame, insetX: number, insetY: number): Frame {
  return {
    x: frame.x + insetX,
    y: frame.y + insetY,
    width: frame.width - 2 * insetX,
    height: frame.height - 2 * insetY,
  };
}

/** Limits `cornerRadius` to half of the frame's shorter side. */
export function roundFrame(frame: Frame, cornerRadius: number): RoundedFrame {
  return { ...frame, radius: Math.min(cornerRadius, frame.width / 2, frame.height / 2) };
}

/** Returns the rounded rectangle that `decoration` strokes or fills for a key's `shape`. */
export function getDecorationShape(shape: RoundedFrame, decoration: KeyDecoration): RoundedFrame {
  const { outset, offsetY } = decoration;
  const frame = insetFrame(shape, -outset, -outset);
  return { ...frame, y: frame.y + offsetY, radius: Math.max(0, shape.radius + outset) };
}
