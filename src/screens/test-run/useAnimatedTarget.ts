import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../styles/tokens';

/** Covers most of the distance at once, so that the caret keeps up with fast typing. */
export const RUN_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.exp) };

/** Returns a shared value that animates to `target`, or jumps there under Reduce Motion. */
export function useAnimatedTarget(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, RUN_TIMING)), [target, value]);
  return value;
}
