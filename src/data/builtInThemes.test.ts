import { existsSync } from 'node:fs';

import * as v from 'valibot';

import { getContrastRatio } from '../domain/theme/color';
import { KEY_STYLES, themeSchema } from '../domain/theme/theme';
import { BUILT_IN_THEMES } from './builtInThemes';
import { FONTS } from './fonts';

const ASSET_DIRECTORY = `${__dirname}/../../assets`;

it.each(['id', 'name', 'fontFamily'])('has 20 themes, each with its own %s', field => {
  expect(new Set(BUILT_IN_THEMES.map(theme => theme[field])).size).toBe(20);
});

it('uses every key style', () => {
  expect(new Set(BUILT_IN_THEMES.map(theme => theme.keyStyle))).toEqual(new Set(KEY_STYLES));
});

it('has only valid themes', () => {
  expect(BUILT_IN_THEMES.filter(theme => !v.is(themeSchema, theme))).toEqual([]);
});

it('gives key text a contrast of at least 4.5 in every theme', () => {
  const ratios = BUILT_IN_THEMES.map(theme => getContrastRatio(theme.keyTextColor, theme.keyColor));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

it('bundles the file and the licence of every font', () => {
  const paths = FONTS.flatMap(font => [
    `fonts/${font.file}`,
    `licenses/${font.id.split('-')[0]}.txt`,
  ]);

  expect(paths.filter(path => !existsSync(`${ASSET_DIRECTORY}/${path}`))).toEqual([]);
});
