import labels from '../../keyboards/labels.json';
import type { KeyLabel, LabelCatalog } from '../../src/domain/keyboard/keyLabel';
import { readJson } from './readJson';

const ICON_MAP_PATH = 'node_modules/@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

type LabelSource = (typeof labels.keys)[keyof typeof labels.keys];

function buildLabel(source: LabelSource, iconCodePoints: Record<string, number>): KeyLabel {
  const { accessibilityLabel } = source;
  if ('word' in source) {
    return { text: source.word, style: 'word', accessibilityLabel };
  }
  if ('symbol' in source) {
    return { text: source.symbol, style: 'icon', accessibilityLabel };
  }
  const codePoint = iconCodePoints[source.icon];
  if (codePoint === undefined) {
    throw new Error(`icon must be an Ionicons name, received ${source.icon}`);
  }
  return { text: String.fromCodePoint(codePoint), style: 'icon', accessibilityLabel };
}

export function buildLabelCatalog(): LabelCatalog {
  const iconCodePoints = readJson<Record<string, number>>(ICON_MAP_PATH);
  const keys = Object.entries(labels.keys).map(([name, source]) => [
    name,
    buildLabel(source, iconCodePoints),
  ]);
  return { ...labels, keys: Object.fromEntries(keys) };
}
