import * as v from 'valibot';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings/settings';
import { objectSchema, type DecodedContent, type DocumentFormat } from './documentFormat';

export interface SettingsContent {
  settings: Settings;
  /** The active custom theme, resolved for the keyboards. The app only passes it through. */
  customAppearance: unknown;
}

/** Keeps each valid field, and gives each invalid one its default. */
function decodeSettings(candidate: unknown): DecodedContent<Settings> {
  if (Array.isArray(candidate) || !v.is(objectSchema, candidate)) {
    return { value: DEFAULT_SETTINGS, isValid: false };
  }
  const entries = Object.entries(candidate);
  const validEntries = entries.filter(([name, value]) => v.is(settingsSchema, { [name]: value }));
  return {
    value: v.parse(settingsSchema, Object.fromEntries(validEntries)),
    isValid: validEntries.length === entries.length,
  };
}

export const SETTINGS_FORMAT: DocumentFormat<SettingsContent> = {
  key: 'settings',
  emptyValue: { settings: DEFAULT_SETTINGS, customAppearance: null },
  decode: fields => {
    const { value: settings, isValid } = decodeSettings(fields.settings);
    return { value: { settings, customAppearance: fields.customAppearance ?? null }, isValid };
  },
  salvage: ([firstObject]) => ({
    settings: decodeSettings(firstObject).value,
    customAppearance: null,
  }),
  encode: content => ({ ...content }),
};
