import * as v from 'valibot';

import { findBuiltInTheme } from '../../data/builtInThemes';
import { themeSchema } from './theme';

/** A theme that may be stored. Built-in themes are read-only and are never written. */
export const customThemeSchema = v.pipe(
  themeSchema,
  v.check(
    theme => !theme.builtIn && !findBuiltInTheme(theme.id),
    issue => `theme must be a custom theme, received built-in id "${issue.input.id}"`,
  ),
);
