import generatedLabels from '../../data/keyLabels.generated.json';
import type { KeyDefinition, ShiftState } from './key';

/** Characters and words sit on the font's baseline; an icon is centred on its glyph bounds. */
export type LabelStyle = 'character' | 'word' | 'icon';

export interface KeyLabel {
  text: string;
  style: LabelStyle;
  accessibilityLabel: string;
}

export interface LabelCatalog {
  /** Labels of named keys, by key id, or by `<key id>.<state>` for shift and return. */
  keys: Record<string, KeyLabel>;
  characterNames: Record<string, string>;
  capitalPrefix: string;
  skinToneNames: string[];
}

const LABELS = generatedLabels as LabelCatalog;

/** Returns a key's label. The `text` of a character key's label is also what the key types. */
export function getKeyLabel(
  { id, kind }: Pick<KeyDefinition, 'id' | 'kind'>,
  shiftState: ShiftState,
): KeyLabel {
  const stateSuffixes: Record<string, string> = { shift: `.${shiftState}`, return: '.newline' };
  const namedLabel = LABELS.keys[id + (stateSuffixes[kind] ?? '')];
  if (namedLabel) {
    return namedLabel;
  }
  const text = shiftState === 'off' ? id : id.toUpperCase();
  const name = text === id ? (LABELS.characterNames[id] ?? id) : LABELS.capitalPrefix + text;
  return { text, style: 'character', accessibilityLabel: name };
}
