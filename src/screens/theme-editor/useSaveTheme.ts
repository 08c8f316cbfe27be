import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { showSaveError, showToast } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import { cleanThemeName } from '../../domain/theme/cleanThemeName';
import type { Theme } from '../../domain/theme/theme';
import type { ThemeDraft } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';

export type SaveStatus = 'unsaved' | 'saving' | 'saved';

interface ThemeSaver {
  /** Stores a valid draft and opens its detail screen. Calls during or after a save are ignored. */
  saveDraft(draft: ThemeDraft): Promise<void>;
  getStatus(): SaveStatus;
}

/** `editedTheme` is the theme to replace, or undefined for a new one. */
export function useSaveTheme(editedTheme: Theme | undefined): ThemeSaver {
  const navigation = useNavigation<RootScreenProps<'ThemeEditor'>['navigation']>();
  const themeStore = useThemeStore();
  const status = useRef<SaveStatus>('unsaved');
  // A retry reuses the id, because a failed save may already have written the theme.
  const themeId = useRef(editedTheme?.id);

  function openThemeDetail({ id }: Theme): void {
    if (editedTheme) {
      navigation.popTo('ThemeDetail', { themeId: id });
    } else {
      navigation.popTo('Tabs');
      navigation.navigate('ThemeDetail', { themeId: id });
    }
    const isActive = themeStore.getSnapshot().settings.activeThemeId === id;
    showToast({
      title: strings.editor.saved,
      detail: isActive ? strings.editor.savedActiveDetail : strings.editor.savedInactiveDetail,
    });
  }

  async function saveDraft(draft: ThemeDraft): Promise<void> {
    if (status.current !== 'unsaved') {
      return;
    }
    status.current = 'saving';
    themeId.current ??= createUuid();
    const timestamp = new Date().toISOString();
    const theme: Theme = {
      id: themeId.current,
      name: cleanThemeName(draft.name),
      builtIn: false,
      ...draft.style,
      createdAt: editedTheme?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
    try {
      await themeStore.saveTheme(theme);
    } catch (error) {
      status.current = 'unsaved';
      showSaveError(error);
      return;
    }
    status.current = 'saved';
    openThemeDetail(theme);
  }

  return { saveDraft, getStatus: () => status.current };
}
