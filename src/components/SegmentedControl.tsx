import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../styles/appTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `inset` inside a card, `card` on the page. */
  surface?: 'inset' | 'card';
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  surface = 'inset',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors[surface] }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.label}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.button },
  target: { flex: 1, height: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button - 3,
  },
});
