import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../styles/appTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface WarningBannerProps {
  title: string;
  message?: string;
  actionLabel: string;
  onAction(): void;
}

export function WarningBanner({
  title,
  message,
  actionLabel,
  onAction,
}: WarningBannerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.warningFill }]}>
      <Icon name="warning" color="warningText" />
      <View style={styles.text}>
        <AppText variant="label" color="warningText">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="warningText">
            {message}
          </AppText>
        )}
      </View>
      <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
        <AppText
          variant="label"
          color="warningText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.actionLabel}
        >
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
