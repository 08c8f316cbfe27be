import sizes from '../../../keyboards/sizes.json';
import type { Settings } from '../settings/settings';
import { insetFrame, type Frame } from './frame';
import type { KeyDefinition, Layer } from './key';
import { getLayerRows } from './layerRows';

export type FormFactor = keyof typeof sizes.formFactors;

const BASE_ROW_COUNT = 4;

export interface Key extends Pick<KeyDefinition, 'id' | 'kind' | 'role'> {
  /** The visible key. */
  frame: Frame;
  /** The visible key with its share of the gaps. */
  hitFrame: Frame;
}

export interface EmojiPanelGeometry {
  gridFrame: Frame;
  columnCount: number;
  /** Width and height of a grid cell. */
  cellSize: number;
  fontSize: number;
  /** Drawn as one character key behind the keys of kind `emojiCategory`. */
  categoryBarFrame: Frame;
}

export interface KeyGeometry {
  width: number;
  /** The same for every layer. */
  height: number;
  /** The form factor's multiplier for label sizes. */
  labelScale: number;
  keys: Key[];
  /** Null outside the emoji layer. */
  emojiPanel: EmojiPanelGeometry | null;
}

export interface KeyGeometryOptions extends Pick<
  Settings,
  'layoutId' | 'numberRowEnabled' | 'keyboardHeight'
> {
  width: number;
  layer: Layer;
  formFactor: FormFactor;
}

export function getFormFactor(keyboardWidth: number, screenHeight: number): FormFactor {
  if (screenHeight <= sizes.landscapeMaxScreenHeight) {
    return 'landscape';
  }
  return keyboardWidth >= sizes.tabletMinWidth ? 'tablet' : 'portrait';
}

function createEmojiPanel(keys: Key[], gridFrame: Frame, minCellSize: number): EmojiPanelGeometry {
  const categoryFrames = keys.filter(key => key.kind === 'emojiCategory').map(key => key.frame);
  const categorySpan = categoryFrames.reduce((span, frame) => ({
    ...span,
    width: frame.x + frame.width - span.x,
  }));
  const categoryBarFrame = insetFrame(categorySpan, -sizes.categoryBarPadding, 0);
  const columnCount = Math.max(1, Math.floor(gridFrame.width / minCellSize));
  const cellSize = gridFrame.width / columnCount;
  return { gridFrame, columnCount, cellSize, fontSize: sizes.emojiFontSize, categoryBarFrame };
}

/** Returns the keys of a text field's keyboard, without the globe key or the popup margin. */
export function createKeyGeometry(options: KeyGeometryOptions): KeyGeometry {
  const { width, layer, numberRowEnabled, keyboardHeight, formFactor } = options;
  const metrics = sizes.formFactors[formFactor];
  const rows = getLayerRows({ ...options, hasGlobeKey: false, bottomRowVariant: 'text' });

  const baseRowHeight = metrics.rowHeight * sizes.heightScales[keyboardHeight];
  const contentHeight =
    baseRowHeight * (BASE_ROW_COUNT + (numberRowEnabled ? sizes.numberRowScale : 0));
  const contentWidth = width - 2 * metrics.horizontalPadding;
  const rowHeight = layer === 'emoji' ? baseRowHeight : contentHeight / rows.length;
  const firstRowY = metrics.verticalPadding + contentHeight - rows.length * rowHeight;

  const keys = rows.flatMap((row, rowIndex) =>
    row.map((definition): Key => {
      const hitFrame = {
        x: metrics.horizontalPadding + definition.x * contentWidth,
        y: firstRowY + rowIndex * rowHeight,
        width: definition.width * contentWidth,
        height: rowHeight,
      };
      const frame = insetFrame(hitFrame, metrics.keyGap / 2, metrics.rowGap / 2);
      return { id: definition.id, kind: definition.kind, role: definition.role, frame, hitFrame };
    }),
  );
  const gridFrame = { x: metrics.horizontalPadding, y: 0, width: contentWidth, height: firstRowY };
  return {
    width,
    height: contentHeight + 2 * metrics.verticalPadding,
    labelScale: metrics.labelScale,
    keys,
    emojiPanel: layer === 'emoji' ? createEmojiPanel(keys, gridFrame, metrics.emojiCellSize) : null,
  };
}

/** Returns the square behind a category's icon, which is filled while the category is selected. */
export function getCategoryIndicatorFrame({ frame, hitFrame }: Key): Frame {
  const side = Math.min(hitFrame.width, frame.height - sizes.categoryBarPadding);
  return insetFrame(frame, (frame.width - side) / 2, (frame.height - side) / 2);
}
