import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { BUTTON_HEIGHT, SPACING } from '../../styles/tokens';
import type { Credit } from './licenses';

interface FontCreditRowProps {
  credit: Credit;
  onPress(): void;
}

/** Shows a font's name in that font. */
export function FontCreditRow({ credit, onPress }: FontCreditRowProps): ReactElement {
  return (
    <Touchable aria-label={credit.title} onPress={onPress} style={styles.row}>
      <AppText style={[styles.name, { fontFamily: credit.fontId }]}>{credit.title}</AppText>
      <Icon name="chevron-forward" color="secondaryText" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, fontSize: 16, lineHeight: 26 },
});
