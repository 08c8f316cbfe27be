import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentRole, ColorRole } from '../styles/colors';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  subtitleColor?: ColorRole;
  icon?: IconName;
  accent?: AccentRole;
}

function joinLabel(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function Row({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  icon,
  accent,
  children,
}: RowContent & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} accent={accent} />}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ButtonRowProps extends RowContent {
  /** The current choice, shown before the chevron. */
  value?: string;
  /** False for an action that opens no screen. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ButtonRow({
  value,
  hasChevron = true,
  disabled,
  onPress,
  ...content
}: ButtonRowProps): ReactElement {
  return (
    <Touchable
      aria-label={joinLabel(content.title, content.subtitle, value)}
      disabled={disabled}
      onPress={onPress}
    >
      <Row {...content}>
        {value !== undefined && (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
        {hasChevron && <Icon name="chevron-forward" color="secondaryText" size={18} />}
      </Row>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={joinLabel(content.title, content.subtitle)}
      onPress={() => onValueChange(!value)}
    >
      <Row {...content}>
        <SwitchIndicator isOn={value} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
