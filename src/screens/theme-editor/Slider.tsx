import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { IntegerRange } from '../../domain/theme/theme';
import { SliderThumb } from './SliderThumb';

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
  /** Must keep its identity between renders. */
  onChangeEnd(): void;
}

export function Slider({
  label,
  range: { min, max },
  value,
  accessibilityStep = 1,
  track,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  // SliderThumb gets only stable props, so that a drag never rebuilds its gestures and worklets.
  const sharedValue = useSharedValue(value);
  const latestOnChange = useRef(onChange);
  const reportChange = useCallback((nextValue: number) => latestOnChange.current(nextValue), []);
  useEffect(() => {
    latestOnChange.current = onChange;
  }, [onChange]);
  useEffect(() => sharedValue.set(value), [sharedValue, value]);

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    onChange(Math.min(Math.max(value + step, min), max));
    onChangeEnd();
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      {track && <View style={[StyleSheet.absoluteFill, styles.track]}>{track}</View>}
      <SliderThumb
        testID={`${label} thumb`}
        min={min}
        max={max}
        value={sharedValue}
        hasPlainTrack={track === undefined}
        onChange={reportChange}
        onChangeEnd={onChangeEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center' },
});
