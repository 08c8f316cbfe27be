import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { showSaveError, showToast } from '../../components/toast';
import { useServices } from '../../context/services';
import { useThemeStore } from '../../context/store';
import type { Theme } from '../../domain/theme/theme';
import { useActiveTheme } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { createShareMessage } from './createShareMessage';

/** Share and Delete, for the header of a custom theme. */
export function CustomThemeButtons({ theme }: { theme: Theme }): ReactElement {
  const themeStore = useThemeStore();
  const { platform, shareText } = useServices();
  const isActive = useActiveTheme().id === theme.id;
  const [isConfirming, setIsConfirming] = useState(false);

  const shareTheme = (): void => {
    shareText(createShareMessage(theme)).catch(() =>
      showToast({ kind: 'error', title: strings.themeDetail.shareError }),
    );
  };

  const deleteTheme = (): void => {
    setIsConfirming(false);
    themeStore
      .deleteTheme(theme.id)
      .then(() => showToast({ title: strings.themeDetail.deleted }), showSaveError);
  };

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={platform === 'ios' ? 'share-outline' : 'share-social-outline'}
        label={strings.themeDetail.share}
        onPress={shareTheme}
      />
      <IconButton
        icon="trash-outline"
        color="destructive"
        label={strings.themeDetail.deleteTheme}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={strings.themeDetail.formatDeleteTitle(theme.name)}
        message={
          isActive ? strings.themeDetail.deleteActiveMessage : strings.themeDetail.deleteMessage
        }
        confirmLabel={strings.common.delete}
        onConfirm={deleteTheme}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the page margin.
  buttons: { flexDirection: 'row', marginRight: -SPACING.sm },
});
