import * as v from 'valibot';

import { MINIMAL_THEME } from '../../data/builtInThemes';
import { idSchema } from '../commonSchemas';

export const LAYOUT_IDS = ['qwerty', 'azerty', 'qwertz', 'dvorak', 'colemak'] as const;
export type LayoutId = (typeof LAYOUT_IDS)[number];

export const KEYBOARD_HEIGHTS = ['short', 'medium', 'tall'] as const;

export const TEST_DURATIONS_SEC = [30, 60, 120] as const;
export type TestDurationSec = (typeof TEST_DURATIONS_SEC)[number];

/** A missing field parses as its default. */
export const settingsSchema = v.object({
  activeThemeId: v.optional(idSchema, MINIMAL_THEME.id),
  soundsEnabled: v.optional(v.boolean(), false),
  hapticsEnabled: v.optional(v.boolean(), false),
  setupCompleted: v.optional(v.boolean(), false),
  lastTestDurationSec: v.optional(v.picklist(TEST_DURATIONS_SEC), 60),
  layoutId: v.optional(v.picklist(LAYOUT_IDS), 'qwerty'),
  numberRowEnabled: v.optional(v.boolean(), false),
  keyboardHeight: v.optional(v.picklist(KEYBOARD_HEIGHTS), 'medium'),
  keyPopupsEnabled: v.optional(v.boolean(), true),
  autoCapitalizationEnabled: v.optional(v.boolean(), true),
  doubleSpacePeriodEnabled: v.optional(v.boolean(), true),
  adaptiveHitTestingEnabled: v.optional(v.boolean(), true),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
