import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../styles/appTheme';
import { CARD_SHADOW, MOTION_DURATION_MS } from '../styles/tokens';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const TIMING = { duration: MOTION_DURATION_MS };

/** Draws a switch. The control that contains it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const trackColor = isOn ? colors.primary : colors.track;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: CARD_SHADOW,
  },
});
