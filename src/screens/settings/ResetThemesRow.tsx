import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ButtonRow } from '../../components/Row';
import { showSaveError, showToast } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import { useActiveTheme, useCustomThemes } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';

const text = strings.settings.reset;

export function ResetThemesRow(): ReactElement {
  const themeStore = useThemeStore();
  const themeCount = useCustomThemes().length;
  const isActiveThemeCustom = !useActiveTheme().builtIn;
  // Holds the dialog's text, which must not change while the dialog fades out.
  const [dialog, setDialog] = useState({ visible: false, message: '', confirmLabel: '' });

  const openDialog = (): void =>
    setDialog({
      visible: true,
      message: text.message(themeCount, isActiveThemeCustom),
      confirmLabel: text.confirm(themeCount),
    });
  const closeDialog = (): void => setDialog({ ...dialog, visible: false });
  const resetThemes = (): void => {
    closeDialog();
    themeStore
      .clearThemes()
      .then(() => showToast({ title: text.success(themeCount) }), showSaveError);
  };

  return (
    <>
      <ButtonRow
        icon="trash"
        accent="destructive"
        title={text.action}
        titleColor="destructive"
        subtitle={text.detail(themeCount)}
        hasChevron={false}
        disabled={themeCount === 0}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialog}
        title={text.title}
        onConfirm={resetThemes}
        onCancel={closeDialog}
      />
    </>
  );
}
