import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** The error under a text field. Screen readers announce it when it appears or changes. */
export function FieldError({ message, style }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={[styles.row, style]}>
      <Icon name="alert-circle" color="destructive" size={18} />
      <AppText variant="caption" color="destructive" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs + 2 },
  message: { flex: 1 },
});
