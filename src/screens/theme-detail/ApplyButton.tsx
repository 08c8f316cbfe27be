import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { hideToast, showSaveError } from '../../components/toast';
import { useThemeStore } from '../../context/store';
import { useActiveTheme } from '../../hooks/useThemes';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/tokens';

/** "Apply", or the "Applied" status while the theme is active. */
export function ApplyButton({ themeId }: { themeId: string }): ReactElement {
  const themeStore = useThemeStore();
  const colors = useColors();
  const isActive = useActiveTheme().id === themeId;

  const applyTheme = (): void => {
    // A toast that asks for Apply, or for another try, is out of date from here.
    hideToast();
    themeStore
      .saveSettings({ activeThemeId: themeId })
      .then(
        () => AccessibilityInfo.announceForAccessibility(strings.themeDetail.applied),
        showSaveError,
      );
  };

  if (!isActive) {
    return <Button label={strings.themeDetail.apply} onPress={applyTheme} />;
  }
  return (
    <View style={[styles.status, { backgroundColor: colors.selected, borderColor: colors.link }]}>
      <Icon name="checkmark-circle" color="link" size={22} />
      <AppText variant="button" color="link">
        {strings.themeDetail.applied}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
});
