import alternateSources from '../../keyboards/alternates.json';
import sizes from '../../keyboards/sizes.json';
import timing from '../../keyboards/timing.json';
import touch from '../../keyboards/touch.json';
import { BUILT_IN_THEMES } from '../../src/data/builtInThemes';
import { FONT_IDS } from '../../src/data/fonts';
import { EMOJI_CATEGORY_IDS } from '../../src/domain/keyboard/key';
import type { LabelCatalog } from '../../src/domain/keyboard/keyLabel';
import { LAYOUT_IDS } from '../../src/domain/settings/settings';
import { resolveAppearance } from '../../src/domain/theme/resolveAppearance';
import { buildEmojis } from './buildEmojis';
import { buildFontMetrics, type LabelTexts } from './buildFontMetrics';
import { buildLabelCatalog } from './buildLabelCatalog';
import { buildLayout } from './buildLayout';
import { buildLetterModel } from './buildLetterModel';

export const RESOURCE_DIRECTORY = 'assets/keyboard';
const APP_DATA_DIRECTORY = 'src/data';

/** The app cannot test for glyphs, so it shows only the emoji that iOS 15 can draw. */
const MAX_APP_EMOJI_VERSION = 13.1;

function encodeJson(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value)}\n`);
}

function mapIds<Id extends string, Value>(
  ids: readonly Id[],
  getValue: (id: Id) => Value,
): Record<string, Value> {
  return Object.fromEntries(ids.map(id => [id, getValue(id)]));
}

/** Returns the text of every label: the named keys, and `characters` in both cases. */
function listLabelTexts(labels: LabelCatalog, characters: string[]): LabelTexts {
  const namedLabels = Object.values(labels.keys);
  const words = namedLabels.filter(label => label.style === 'word').map(label => label.text);
  const casedCharacters = characters
    .flatMap(character => [character, character.toUpperCase()])
    .filter(text => text.length === 1);
  return {
    themedTexts: [...new Set([...casedCharacters, ...words])],
    iconTexts: namedLabels.filter(label => label.style === 'icon').map(label => label.text),
  };
}

/** Returns the content of every generated file, by its path from the project root. */
export function generateFiles(): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  const addResource = (name: string, value: unknown): void => {
    files.set(`${RESOURCE_DIRECTORY}/${name}.json`, encodeJson(value));
  };
  const addAppData = (name: string, value: unknown): void => {
    files.set(`${APP_DATA_DIRECTORY}/${name}.generated.json`, encodeJson(value));
  };

  const labels = buildLabelCatalog();
  const layouts = mapIds(LAYOUT_IDS, buildLayout);
  const emojis = mapIds(EMOJI_CATEGORY_IDS, buildEmojis);
  const alternates = Object.fromEntries(
    Object.entries(alternateSources).map(([keyId, characters]) => [keyId, Array.from(characters)]),
  );
  const keyCharacters = Object.values(layouts)
    .flatMap(layout => layout.rows.flat())
    .filter(key => key.kind === 'character')
    .map(key => key.id);
  const appTexts = listLabelTexts(labels, keyCharacters);
  const nativeTexts = listLabelTexts(labels, keyCharacters.concat(...Object.values(alternates)));

  addResource('keyboard', {
    timing,
    touch,
    sizes,
    labels,
    alternates,
    themeIds: BUILT_IN_THEMES.map(theme => theme.id),
    fontFamilies: FONT_IDS,
  });
  Object.entries(layouts).forEach(([id, layout]) => addResource(`layout-${id}`, layout));
  BUILT_IN_THEMES.forEach(theme => addResource(`theme-${theme.id}`, resolveAppearance(theme)));
  FONT_IDS.forEach(id => addResource(`font-${id}`, buildFontMetrics(id, nativeTexts)));
  for (const [id, entries] of Object.entries(emojis)) {
    addResource(
      `emoji-${id}`,
      entries.map(({ text, name, skinTones }) => ({ text, name, skinTones })),
    );
  }
  files.set(`${RESOURCE_DIRECTORY}/letter-model.bin`, buildLetterModel());

  addAppData('keyLabels', labels);
  addAppData(
    'fontMetrics',
    mapIds(FONT_IDS, id => buildFontMetrics(id, appTexts)),
  );
  addAppData(
    'emojis',
    mapIds(EMOJI_CATEGORY_IDS, id => {
      const entries = emojis[id]!.filter(emoji => emoji.version <= MAX_APP_EMOJI_VERSION);
      return Object.fromEntries(entries.map(emoji => [emoji.text, emoji.name]));
    }),
  );
  return files;
}
