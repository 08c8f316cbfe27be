import layouts from '../../keyboards/layouts.json';
import type { Layer } from '../../src/domain/keyboard/key';
import {
  getKeypadRows,
  getLayerRows,
  type BottomRowVariant,
  type KeypadId,
  type KeyRow,
} from '../../src/domain/keyboard/layerRows';
import type { LayoutId } from '../../src/domain/settings/settings';

const LAYERS: Layer[] = ['letters', 'numbers', 'symbols', 'emoji'];

const INPUT_KINDS: Record<string, { bottomRowVariant: BottomRowVariant; keypadId?: KeypadId }> = {
  text: { bottomRowVariant: 'text' },
  password: { bottomRowVariant: 'text' },
  email: { bottomRowVariant: 'email' },
  url: { bottomRowVariant: 'url' },
  number: { bottomRowVariant: 'keypad', keypadId: 'number' },
  decimal: { bottomRowVariant: 'keypad', keypadId: 'number' },
  phone: { bottomRowVariant: 'keypad', keypadId: 'phone' },
  date: { bottomRowVariant: 'keypad', keypadId: 'date' },
};

/** Every value is an index into `LayoutResource.rows`. */
interface LayerResource {
  upperRows: number[];
  upperRowsWithNumberRow: number[];
  bottomRow: number;
  bottomRowWithGlobe: number;
}

export interface LayoutResource {
  isEnglish: boolean;
  /** Each distinct row once. */
  rows: KeyRow[];
  /** By input kind, then by layer. */
  layers: Record<string, Record<string, LayerResource>>;
}

type RowGetter = (options: { numberRowEnabled: boolean; hasGlobeKey: boolean }) => KeyRow[];

export function buildLayout(layoutId: LayoutId): LayoutResource {
  const rows: KeyRow[] = [];

  function internRow(row: KeyRow): number {
    const index = rows.findIndex(other => JSON.stringify(other) === JSON.stringify(row));
    return index === -1 ? rows.push(row) - 1 : index;
  }

  function buildLayer(getRows: RowGetter): LayerResource {
    const plain = getRows({ numberRowEnabled: false, hasGlobeKey: false }).map(internRow);
    const extended = getRows({ numberRowEnabled: true, hasGlobeKey: true }).map(internRow);
    return {
      upperRows: plain.slice(0, -1),
      upperRowsWithNumberRow: extended.slice(0, -1),
      bottomRow: plain.at(-1)!,
      bottomRowWithGlobe: extended.at(-1)!,
    };
  }

  const layers: LayoutResource['layers'] = {};
  for (const [inputKind, { bottomRowVariant, keypadId }] of Object.entries(INPUT_KINDS)) {
    const fieldLayers: Record<string, LayerResource> = {};
    for (const layer of LAYERS) {
      fieldLayers[layer] = buildLayer(options =>
        getLayerRows({ ...options, layoutId, layer, bottomRowVariant }),
      );
    }
    if (keypadId) {
      fieldLayers.keypad = buildLayer(({ hasGlobeKey }) => getKeypadRows(keypadId, hasGlobeKey));
    }
    layers[inputKind] = fieldLayers;
  }
  return { isEnglish: layouts[layoutId].isEnglish, rows, layers };
}
