import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../styles/appTheme';
import type { AccentRole } from '../styles/colors';
import { Icon, type IconName } from './Icon';

const TINT_OPACITY = 0.13;

interface IconTileProps {
  icon: IconName;
  accent?: AccentRole;
  size?: number;
}

export function IconTile({ icon, accent = 'blue', size = 36 }: IconTileProps): ReactElement {
  const backgroundColor = colord(useColors()[accent]).alpha(TINT_OPACITY).toRgbString();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} color={accent} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
