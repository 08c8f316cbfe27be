import type { KeyRole } from '../theme/resolveAppearance';

export const EMOJI_CATEGORY_IDS = [
  'smileys',
  'gestures',
  'hearts',
  'animals',
  'food',
  'sports',
  'travel',
  'objects',
  'flags',
] as const;
export type EmojiCategoryId = (typeof EMOJI_CATEGORY_IDS)[number];

/** The layers of a text field. The id of a key of kind `layer` is the layer that it opens. */
export type Layer = 'letters' | 'numbers' | 'symbols' | 'emoji';

export type ShiftState = 'off' | 'on' | 'locked';

export type KeyKind =
  'character' | 'space' | 'return' | 'delete' | 'shift' | 'layer' | 'globe' | 'emojiCategory';

/** A key in a row. `x` and `width` are fractions of the row's width, gaps included. */
export interface KeyDefinition {
  /** The unshifted character, or a name such as `shift`. */
  id: string;
  kind: KeyKind;
  role: KeyRole;
  x: number;
  width: number;
}

type KeyType = Pick<KeyDefinition, 'kind' | 'role'>;

const LAYER_KEY_TYPE: KeyType = { kind: 'layer', role: 'function' };

const NAMED_KEY_TYPES: Record<string, KeyType> = {
  space: { kind: 'space', role: 'character' },
  return: { kind: 'return', role: 'action' },
  delete: { kind: 'delete', role: 'function' },
  shift: { kind: 'shift', role: 'function' },
  globe: { kind: 'globe', role: 'function' },
  letters: LAYER_KEY_TYPE,
  numbers: LAYER_KEY_TYPE,
  symbols: LAYER_KEY_TYPE,
  keypad: LAYER_KEY_TYPE,
  emoji: LAYER_KEY_TYPE,
  ...Object.fromEntries(
    EMOJI_CATEGORY_IDS.map(id => [id, { kind: 'emojiCategory', role: 'character' }]),
  ),
};

export function getKeyType(id: string): KeyType {
  return NAMED_KEY_TYPES[id] ?? { kind: 'character', role: 'character' };
}
