import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { IntegerRange } from '../../domain/theme/theme';
import { useColors } from '../../styles/appTheme';
import { CARD_SHADOW, MIN_TARGET_SIZE, MOTION_DURATION_MS } from '../../styles/tokens';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const ACTIVE_THUMB_SCALE = 1.15;
const TIMING = { duration: MOTION_DURATION_MS };
/** Less than the stack's own threshold, so a drag near the screen edge does not swipe back. */
const ACTIVATION_DISTANCE = 3;
/** A touch that first moves this far vertically scrolls the page instead. */
const SCROLL_DISTANCE = 10;

interface SliderThumbProps extends IntegerRange {
  /** Identifies the touch area and its pan gesture. */
  testID: string;
  value: SharedValue<number>;
  hasPlainTrack: boolean;
  onChange(value: number): void;
  onChangeEnd(): void;
}

/** A slider's touch area and thumb. It follows the finger on the UI thread, and reports each new integer. */
export const SliderThumb = memo(function SliderThumbView({
  testID,
  min,
  max,
  value,
  hasPlainTrack,
  onChange,
  onChangeEnd,
}: SliderThumbProps): ReactElement {
  const colors = useColors();
  const travel = useSharedValue(0);
  /** The finger's position from 0 to 1, or null without a drag. */
  const dragFraction = useSharedValue<number | null>(null);
  const fraction = useDerivedValue(
    () => dragFraction.get() ?? withTiming((value.get() - min) / (max - min), TIMING),
  );
  const isDragging = useDerivedValue(() => dragFraction.get() !== null);

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    const nextFraction = Math.min(Math.max((x - THUMB_SIZE / 2) / travel.get(), 0), 1);
    const nextValue = Math.round(min + nextFraction * (max - min));
    const previousFraction = dragFraction.get();
    dragFraction.set(nextFraction);
    // `value` is not compared, because React may still be writing earlier steps into it.
    if (
      previousFraction === null ||
      nextValue !== Math.round(min + previousFraction * (max - min))
    ) {
      value.set(nextValue);
      scheduleOnRN(onChange, nextValue);
    }
  }

  function releaseThumb(): void {
    'worklet';
    dragFraction.set(null);
    scheduleOnRN(onChangeEnd);
  }

  const pan = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: moveThumb,
    onUpdate: moveThumb,
    onDeactivate: releaseThumb,
  });
  const tap = useTapGesture({
    maxDistance: SCROLL_DISTANCE,
    onActivate: event => {
      'worklet';
      moveThumb(event);
      releaseThumb();
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * travel.get() }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * travel.get() - THUMB_SIZE / 2 }],
  }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDragging.get() ? ACTIVE_THUMB_SCALE : 1, TIMING) }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        collapsable={false}
        onLayout={event => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.touchArea}
      >
        {hasPlainTrack && (
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
          </View>
        )}
        <Animated.View style={[styles.position, positionStyle]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onPrimary, borderColor: colors.track },
              scaleStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  touchArea: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  fill: { flex: 1 },
  position: { position: 'absolute', left: 0 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: CARD_SHADOW,
  },
});
