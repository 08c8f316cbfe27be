import { useState, type ReactElement } from 'react';

import { useThemeStore } from '../../context/store';
import { collectNameKeys } from '../../domain/theme/themeName';
import type { RootScreenProps } from '../../navigation/routes';
import { createInitialDraft } from './createInitialDraft';
import { DraftProvider } from './DraftProvider';
import { ThemeEditor } from './ThemeEditor';

export function ThemeEditorScreen({
  route: { params },
}: RootScreenProps<'ThemeEditor'>): ReactElement {
  const themeStore = useThemeStore();
  // The themes are read once: while the editor is open, only its own save changes them.
  const [{ editedTheme, initialDraft, usedNameKeys }] = useState(() => {
    const { customThemes } = themeStore.getSnapshot();
    const editedThemeId = params.mode === 'edit' ? params.themeId : undefined;
    return {
      editedTheme: customThemes.find(theme => theme.id === editedThemeId),
      initialDraft: createInitialDraft(params, customThemes),
      usedNameKeys: collectNameKeys(customThemes.filter(theme => theme.id !== editedThemeId)),
    };
  });

  return (
    <DraftProvider initialDraft={initialDraft} usedNameKeys={usedNameKeys}>
      <ThemeEditor editedTheme={editedTheme} />
    </DraftProvider>
  );
}
