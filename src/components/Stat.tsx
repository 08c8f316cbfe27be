import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';

interface StatProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure above its label, read as one item by screen readers. */
export function Stat({ label, value, style = styles.share }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <AppText
        variant="heading"
        centered
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  share: { flex: 1 },
});
