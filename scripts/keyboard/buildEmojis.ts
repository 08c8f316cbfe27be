import categorySources from '../../keyboards/emoji-categories.json';
import type { Emoji } from '../../src/domain/keyboard/emoji';
import type { EmojiCategoryId } from '../../src/domain/keyboard/key';
import { readJson } from './readJson';

const DATA_DIRECTORY = 'node_modules/emojibase-data';
const ZERO_WIDTH_JOINER = '\u200D';
const FACING_RIGHT_SUFFIX = `${ZERO_WIDTH_JOINER}\u27A1\uFE0F`;

/** Gendered sequences elsewhere are left out, since iOS retains memory for each glyph drawn. */
const GENDERED_SUBGROUPS = ['person', 'person-gesture'];

interface SourceEmoji {
  emoji: string;
  label: string;
  version: number;
  order?: number;
  group?: number;
  subgroup?: number;
  gender?: number;
  /** `tone` is an array for a pair of people with different tones. */
  skins?: { emoji: string; tone: number | number[] }[];
}

interface GroupNames {
  groups: Record<number, string>;
  subgroups: Record<number, string>;
}

export interface CategorizedEmoji extends Emoji {
  /** The Emoji version that introduced it. */
  version: number;
  /** The five variants from light to dark, if it has any. */
  skinTones?: string[];
}

function isOmittedVariant({ emoji, gender }: SourceEmoji, subgroup: string): boolean {
  const isGenderedSequence = gender !== undefined && emoji.includes(ZERO_WIDTH_JOINER);
  return (
    emoji.endsWith(FACING_RIGHT_SUFFIX) ||
    (isGenderedSequence && !GENDERED_SUBGROUPS.includes(subgroup))
  );
}

/** A category lists Unicode groups and subgroups in order; a subgroup overrides its group. */
export function buildEmojis(categoryId: EmojiCategoryId): CategorizedEmoji[] {
  const { groups, subgroups } = readJson<GroupNames>(`${DATA_DIRECTORY}/meta/groups.json`);
  const listedNames = Object.values(categorySources).flat();
  const sources = readJson<SourceEmoji[]>(`${DATA_DIRECTORY}/en/data.json`)
    .filter(source => source.group !== undefined && groups[source.group] !== 'component')
    .filter(source => !isOmittedVariant(source, subgroups[source.subgroup!]!))
    .sort((first, second) => first.order! - second.order!);

  function getListedName(source: SourceEmoji): string {
    const names = [subgroups[source.subgroup!]!, groups[source.group!]!];
    const listedName = names.find(name => listedNames.includes(name));
    if (listedName === undefined) {
      throw new Error(`emoji-categories.json must list one of ${names.join(', ')}`);
    }
    return listedName;
  }

  return categorySources[categoryId]
    .flatMap(name => sources.filter(source => getListedName(source) === name))
    .map(({ emoji, label, version, skins }) => ({
      text: emoji,
      name: label,
      version,
      skinTones: skins?.filter(skin => typeof skin.tone === 'number').map(skin => skin.emoji),
    }));
}
