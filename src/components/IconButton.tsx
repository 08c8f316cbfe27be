import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../styles/appTheme';
import type { ColorRole } from '../styles/colors';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconButton({
  icon,
  label,
  color = 'link',
  fill,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
