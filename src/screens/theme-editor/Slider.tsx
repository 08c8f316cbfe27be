import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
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
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  range: IntegerRange;
  value: number;
  /** The change for one screen reader adjustment. */
  accessibilityStep?: number;
  /** Replaces the plain track. */
  track?: ReactNode;
  /** Called with each new integer during a drag. */
  onChange(value: number): void;
  onChangeEnd(): void;
}

/** The thumb follows the finger on the UI thread, and React renders only when the integer changes. */
export function Slider({
  label,
  range: { min, max },
  value,
  accessibilityStep = 1,
  track,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  const colors = useColors();
  const travel = useSharedValue(0);
  const fraction = useSharedValue((value - min) / (max - min));
  const reportedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      reportedValue.set(value);
      fraction.set(withTiming((value - min) / (max - min), TIMING));
    }
  }, [value, min, max, fraction, reportedValue, isDragging]);

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    const nextFraction = Math.min(Math.max((x - THUMB_SIZE / 2) / travel.get(), 0), 1);
    const nextValue = Math.round(min + nextFraction * (max - min));
    fraction.set(nextFraction);
    if (nextValue !== reportedValue.get()) {
      reportedValue.set(nextValue);
      scheduleOnRN(onChange, nextValue);
    }
  }

  function releaseThumb(): void {
    'worklet';
    isDragging.set(false);
    fraction.set(withTiming((reportedValue.get() - min) / (max - min), TIMING));
    scheduleOnRN(onChangeEnd);
  }

  const pan = usePanGesture({
    testID: `${label} drag`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: event => {
      'worklet';
      isDragging.set(true);
      moveThumb(event);
    },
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

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    onChange(Math.min(Math.max(value + step, min), max));
    onChangeEnd();
  }

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * travel.get() }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * travel.get() - THUMB_SIZE / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDragging.get() ? ACTIVE_THUMB_SCALE : 1, TIMING) }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        onLayout={event => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        {track ?? (
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
          </View>
        )}
        <Animated.View style={[styles.thumbPosition, positionStyle]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onPrimary, borderColor: colors.track },
              thumbStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  fill: { flex: 1 },
  thumbPosition: { position: 'absolute', left: 0 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: CARD_SHADOW,
  },
});
