import generatedEmojis from '../../data/emojis.generated.json';
import type { EmojiCategoryId } from './key';

export interface Emoji {
  text: string;
  /** The name that screen readers speak. */
  name: string;
}

const EMOJI_NAMES: Record<EmojiCategoryId, Record<string, string>> = generatedEmojis;

export function listEmojis(categoryId: EmojiCategoryId): Emoji[] {
  return Object.entries(EMOJI_NAMES[categoryId]).map(([text, name]) => ({ text, name }));
}
