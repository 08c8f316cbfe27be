import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../styles/appTheme';
import type { ColorRole } from '../styles/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
  /** Gives digits equal widths, for figures that change. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered = false,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
  // With a fixed line height, a frame that rounds down never fits, and iOS shrinks to 4 points.
  fitted: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
