import { colord } from 'colord';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../../styles/appTheme';

const OUTLINE_OPACITY = 0.16;

interface ColorCircleProps extends PropsWithChildren {
  color: string;
  size: number;
}

/** A faint outline keeps the circle visible on a card of the same colour. */
export function ColorCircle({ color, size, children }: ColorCircleProps): ReactElement {
  const borderColor = colord(useColors().text).alpha(OUTLINE_OPACITY).toRgbString();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color, borderColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
