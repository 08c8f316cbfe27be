import { createShareCode } from '../../domain/theme/shareCode';
import type { Theme } from '../../domain/theme/theme';
import { strings } from '../../localization/strings';

/** Returns the text for the share sheet: the theme's name, how to import it, and its code. */
export function createShareMessage(theme: Theme): string {
  const code = createShareCode({ name: theme.name, style: theme });
  return strings.sharing.formatMessage(theme.name, code);
}
