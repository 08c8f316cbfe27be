import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../../styles/appTheme';
import { useAnimatedTarget } from './useAnimatedTarget';

const BAR_HEIGHT = 6;

/** Draws the time left. The countdown beside it gives the same value to screen readers. */
export function TimeBar({ remainingFraction }: { remainingFraction: number }): ReactElement {
  const colors = useColors();
  const scaleX = useAnimatedTarget(remainingFraction);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scaleX.get() }] }));
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: BAR_HEIGHT / 2, transformOrigin: 'left' },
});
