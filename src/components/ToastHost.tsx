import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { InverseThemeProvider, useColors } from '../styles/appTheme';
import { MOTION_DURATION_MS, OVERLAY_SHADOW, PAGE_MARGIN, RADIUS, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { hideToast, type ToastContent } from './toast';

/** These offsets keep a toast clear of a screen's header and of the tab bar. */
const TOP_OFFSET = 56;
const BOTTOM_OFFSET = 72;
const MAX_WIDTH = 420;

const KIND_ICONS = {
  success: { name: 'checkmark-circle', color: 'correct' },
  error: { name: 'alert-circle', color: 'destructive' },
  info: { name: 'information-circle', color: 'link' },
} as const;

function ToastCard({ kind = 'success', title, detail, action }: ToastContent): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, !action && styles.untouchable]}>
      <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }]}>
        <Icon {...KIND_ICONS[kind]} size={22} />
        <View style={styles.text}>
          <AppText variant="row">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Button
            compact
            variant="plain"
            label={action.label}
            // The toast's swipe gesture otherwise cancels a press that moves more than 2 points.
            cancelable={false}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// A hidden toast renders nothing, so that screen readers cannot reach its text or action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }) =>
    isVisible ? (
      <InverseThemeProvider>
        <ToastCard {...props} />
      </InverseThemeProvider>
    ) : null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_WIDTH, paddingHorizontal: PAGE_MARGIN },
  untouchable: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: OVERLAY_SHADOW,
  },
  text: { flex: 1, paddingVertical: SPACING.lg },
});
