import { deriveAccent } from './automaticAccent';
import { cleanThemeName } from './cleanThemeName';
import { parseHexInput } from './hexInput';
import { deriveGradientEnd } from './hueColors';
import { findReadableTextColor } from './readability';
import { countCodePoints, MAX_NAME_LENGTH, pickThemeStyle, type ThemeStyle } from './theme';
import { getNameKey } from './themeName';

export const COLOR_FIELDS = [
  'keyColor',
  'keyTextColor',
  'backgroundColor',
  'backgroundEndColor',
  'accentColor',
] as const;
export type ColorField = (typeof COLOR_FIELDS)[number];

/** The editor's fields. `style` is always valid, so the preview can always draw it. */
export interface ThemeDraft {
  name: string;
  style: ThemeStyle;
  /** While true, a change to another colour derives the accent again. */
  isAccentAutomatic: boolean;
  /** The text of each hex field that is not a colour. */
  invalidHexTexts: Partial<Record<ColorField, string>>;
}

export type NameError = 'empty' | 'too_long' | 'already_used';

export function createDraft(name: string, style: ThemeStyle): ThemeDraft {
  return {
    name,
    style: pickThemeStyle(style),
    isAccentAutomatic: style.accentColor === deriveAccent(style),
    invalidHexTexts: {},
  };
}

export function setStyleValues(draft: ThemeDraft, values: Partial<ThemeStyle>): ThemeDraft {
  return { ...draft, style: { ...draft.style, ...values } };
}

/** Sets one colour and discards any invalid text in its hex field. */
function replaceColor<Field extends ColorField>(
  draft: ThemeDraft,
  field: Field,
  color: ThemeStyle[Field],
): ThemeDraft {
  const invalidHexTexts = { ...draft.invalidHexTexts };
  delete invalidHexTexts[field];
  return { ...setStyleValues(draft, { [field]: color }), invalidHexTexts };
}

function refreshAccent(draft: ThemeDraft): ThemeDraft {
  return draft.isAccentAutomatic
    ? setStyleValues(draft, { accentColor: deriveAccent(draft.style) })
    : draft;
}

export function setColor(draft: ThemeDraft, field: ColorField, color: string): ThemeDraft {
  const isAccentAutomatic = draft.isAccentAutomatic && field !== 'accentColor';
  return refreshAccent({ ...replaceColor(draft, field, color), isAccentAutomatic });
}

/** Keeps the field's last valid colour if `text` is not a colour. */
export function setHexText(draft: ThemeDraft, field: ColorField, text: string): ThemeDraft {
  const color = parseHexInput(text);
  return color
    ? setColor(draft, field, color)
    : { ...draft, invalidHexTexts: { ...draft.invalidHexTexts, [field]: text } };
}

export function setGradientEnabled(draft: ThemeDraft, isEnabled: boolean): ThemeDraft {
  const endColor = isEnabled ? deriveGradientEnd(draft.style.backgroundColor) : null;
  return refreshAccent(replaceColor(draft, 'backgroundEndColor', endColor));
}

export function setAccentAutomatic(draft: ThemeDraft, isAccentAutomatic: boolean): ThemeDraft {
  const validDraft = replaceColor(draft, 'accentColor', draft.style.accentColor);
  return refreshAccent({ ...validDraft, isAccentAutomatic });
}

export function fixContrast(draft: ThemeDraft): ThemeDraft {
  return setColor(draft, 'keyTextColor', findReadableTextColor(draft.style));
}

/** Replaces everything but the name. The new accent lasts until another colour changes. */
export function replaceStyle(draft: ThemeDraft, style: ThemeStyle): ThemeDraft {
  return { name: draft.name, style, isAccentAutomatic: true, invalidHexTexts: {} };
}

export function findInvalidColorField(draft: ThemeDraft): ColorField | undefined {
  return COLOR_FIELDS.find(field => draft.invalidHexTexts[field] !== undefined);
}

export function findNameError(
  name: string,
  usedNameKeys: ReadonlySet<string>,
): NameError | undefined {
  const cleanName = cleanThemeName(name);
  if (cleanName === '') {
    return 'empty';
  }
  if (countCodePoints(cleanName) > MAX_NAME_LENGTH) {
    return 'too_long';
  }
  return usedNameKeys.has(getNameKey(cleanName)) ? 'already_used' : undefined;
}

export function areDraftsEqual(first: ThemeDraft, second: ThemeDraft): boolean {
  const styleFields = Object.keys(first.style) as (keyof ThemeStyle)[];
  return (
    first.name === second.name &&
    first.isAccentAutomatic === second.isAccentAutomatic &&
    styleFields.every(field => first.style[field] === second.style[field]) &&
    COLOR_FIELDS.every(field => first.invalidHexTexts[field] === second.invalidHexTexts[field])
  );
}
