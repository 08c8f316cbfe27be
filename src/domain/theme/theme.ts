import * as v from 'valibot';

import { FONT_IDS } from '../../data/fonts';
import { idSchema, timestampSchema } from '../commonSchemas';

export const KEY_STYLES = ['flat', 'raised', 'outline', 'glow'] as const;
export type KeyStyle = (typeof KEY_STYLES)[number];

export interface IntegerRange {
  min: number;
  max: number;
}

export const CORNER_RADIUS_RANGE: IntegerRange = { min: 0, max: 20 };
export const FONT_SIZE_RANGE: IntegerRange = { min: 12, max: 28 };

/** Maximum length of a trimmed theme name, in code points. */
export const MAX_NAME_LENGTH = 30;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i), v.toUpperCase());

const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.check(
    name => countCodePoints(name) <= MAX_NAME_LENGTH,
    `name must have at most ${MAX_NAME_LENGTH} code points`,
  ),
);

export const themeStyleSchema = v.object({
  keyColor: colorSchema,
  keyTextColor: colorSchema,
  backgroundColor: colorSchema,
  /** Colour at the bottom of the background gradient; null for a solid background. */
  backgroundEndColor: v.nullable(colorSchema),
  accentColor: colorSchema,
  keyStyle: v.picklist(KEY_STYLES),
  cornerRadius: createIntegerSchema(CORNER_RADIUS_RANGE),
  fontSize: createIntegerSchema(FONT_SIZE_RANGE),
  fontFamily: v.picklist(FONT_IDS),
});

/** The fields of a theme that determine how the keyboard is drawn. */
export type ThemeStyle = v.InferOutput<typeof themeStyleSchema>;

export const themeSchema = v.object({
  id: idSchema,
  name: nameSchema,
  builtIn: v.boolean(),
  ...themeStyleSchema.entries,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Theme = v.InferOutput<typeof themeSchema>;

/** Returns a copy of `source` without its other fields, such as a theme's id and name. */
export function pickThemeStyle(source: ThemeStyle): ThemeStyle {
  return v.parse(themeStyleSchema, source);
}
