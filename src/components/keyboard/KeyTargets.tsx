import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import type { Frame } from '../../domain/keyboard/frame';
import type { ShiftState } from '../../domain/keyboard/key';
import type { Key } from '../../domain/keyboard/keyGeometry';
import { getKeyLabel } from '../../domain/keyboard/keyLabel';

export function getFrameStyle({ x, y, width, height }: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

interface KeyTargetsProps {
  keys: Key[];
  scale: number;
  shiftState: ShiftState;
  onPress(key: Key): void;
  setPressedKey: Dispatch<SetStateAction<Key | undefined>>;
}

/** A transparent button over each key. A change of theme does not re-render them. */
export const KeyTargets = memo(function KeyTargetsView({
  keys,
  scale,
  shiftState,
  onPress,
  setPressedKey,
}: KeyTargetsProps): ReactElement[] {
  return keys.map(key => (
    <Pressable
      key={key.id}
      testID={`key-${key.id}`}
      role="button"
      aria-label={getKeyLabel(key, shiftState).accessibilityLabel}
      android_disableSound
      style={getFrameStyle(key.hitFrame, scale)}
      onPress={() => onPress(key)}
      onPressIn={() => setPressedKey(key)}
      // Pressable delays onPressOut, so the next key may be pressed already.
      onPressOut={() => setPressedKey(pressedKey => (pressedKey === key ? undefined : pressedKey))}
    />
  ));
});
