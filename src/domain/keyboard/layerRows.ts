import layers from '../../../keyboards/layers.json';
import layouts from '../../../keyboards/layouts.json';
import type { LayoutId } from '../settings/settings';
import type { KeyDefinition, Layer } from './key';
import { parseRow } from './parseRow';

export type KeyRow = KeyDefinition[];
export type BottomRowVariant = keyof typeof layers.bottomRows;
export type KeypadId = keyof typeof layers.keypads;

export interface LayerOptions {
  layoutId: LayoutId;
  layer: Layer;
  numberRowEnabled: boolean;
  hasGlobeKey: boolean;
  bottomRowVariant: BottomRowVariant;
}

function getRowSources({ layoutId, layer, numberRowEnabled }: LayerOptions): string[] {
  if (layer === 'numbers') {
    return numberRowEnabled ? layers.numbers.rowsWithNumberRow : layers.numbers.rows;
  }
  const rows = layer === 'letters' ? layouts[layoutId].rows : layers.symbols.rows;
  return numberRowEnabled ? [layers.numberRow, ...rows] : rows;
}

/** Returns a layer's rows from top to bottom. The emoji layer has only its bar. */
export function getLayerRows(options: LayerOptions): KeyRow[] {
  const { layer, hasGlobeKey, bottomRowVariant } = options;
  if (layer === 'emoji') {
    return [parseRow(layers.emojiBar)];
  }
  const rows = getRowSources(options).map(source => parseRow(source));
  const bottomRows = layers.bottomRows[bottomRowVariant];
  const upperKeyIds = rows.flat().map(key => key.id);
  const bottomRow = parseRow(
    layer === 'letters' ? bottomRows.letters : bottomRows.punctuation,
    hasGlobeKey ? upperKeyIds : [...upperKeyIds, 'globe'],
  );
  return [...rows, bottomRow];
}

export function getKeypadRows(keypadId: KeypadId, hasGlobeKey: boolean): KeyRow[] {
  return layers.keypads[keypadId].map(source => parseRow(source, hasGlobeKey ? [] : ['globe']));
}
