import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

interface LabelledOptionProps extends PropsWithChildren {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of a row of radio buttons, each a picture above a caption. */
export function LabelledOption({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: LabelledOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.option}
    >
      {children}
      <AppText
        centered
        variant="caption"
        color={isSelected ? 'link' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  // A long label may use the space that its neighbours' short labels leave.
  label: { width: '120%', maxWidth: '120%', pointerEvents: 'none' },
  selectedLabel: { fontFamily: FONT_FAMILY.semiBold },
});
