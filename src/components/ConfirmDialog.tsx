import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { strings } from '../localization/strings';
import { useColors } from '../styles/appTheme';
import { PAGE_MARGIN, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { CardSurface } from './surfaces';

const DIALOG_WIDTH = 320;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Also called for Android back and for a tap on the scrim. */
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          aria-hidden
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <CardSurface testID="dialog" style={styles.dialog} onAccessibilityEscape={onCancel}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <AppText role="heading" variant="section" centered>
              {title}
            </AppText>
            <AppText color="secondaryText" centered style={styles.message}>
              {message}
            </AppText>
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            <Button variant="tinted" label={cancelLabel} onPress={onCancel} />
          </ScrollView>
        </CardSurface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_MARGIN },
  dialog: { width: '100%', maxWidth: DIALOG_WIDTH, maxHeight: '90%' },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
