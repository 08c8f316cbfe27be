import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../styles/appTheme';
import type { ColorRole } from '../styles/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/tokens';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  /** For use on the page. */
  secondary: { fill: 'card', content: 'link' },
  /** For use inside a card. */
  tinted: { fill: 'selected', content: 'link' },
  destructive: { fill: 'destructiveFill', content: 'onPrimary' },
  plain: { fill: null, content: 'link' },
} satisfies Record<string, { fill: ColorRole | null; content: ColorRole }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** The minimum target height, for headers and rows. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        compact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.plain,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={content} size={compact ? 18 : 20} />}
      <AppText
        variant={compact ? 'row' : 'button'}
        color={content}
        centered
        maxFontSizeMultiplier={compact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  plain: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
