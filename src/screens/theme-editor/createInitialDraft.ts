import { findBuiltInTheme, MINIMAL_THEME } from '../../data/builtInThemes';
import type { Theme } from '../../domain/theme/theme';
import { createDraft, type ThemeDraft } from '../../domain/theme/themeDraft';
import { collectNameKeys, createUnusedName } from '../../domain/theme/themeName';
import { strings } from '../../localization/strings';
import type { ThemeEditorParams } from '../../navigation/routes';

function getTheme(themeId: string, customThemes: readonly Theme[]): Theme {
  const theme = findBuiltInTheme(themeId) ?? customThemes.find(({ id }) => id === themeId);
  if (!theme) {
    throw new Error(`themeId must identify an existing theme, received "${themeId}"`);
  }
  return theme;
}

/** Returns a draft that can be saved as it is. */
export function createInitialDraft(
  params: ThemeEditorParams,
  customThemes: readonly Theme[],
): ThemeDraft {
  const usedNameKeys = collectNameKeys(customThemes);
  switch (params.mode) {
    case 'create':
      return createDraft(createUnusedName(strings.editor.defaultName, usedNameKeys), MINIMAL_THEME);
    case 'edit': {
      const theme = getTheme(params.themeId, customThemes);
      return createDraft(theme.name, theme);
    }
    case 'duplicate': {
      const theme = getTheme(params.themeId, customThemes);
      const name = createUnusedName(theme.name, usedNameKeys, strings.editor.copySuffix);
      return createDraft(name, theme);
    }
    case 'import':
      return createDraft(createUnusedName(params.name, usedNameKeys), params.style);
  }
}
