import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import type { ViewStyle } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';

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
    <Touchable
      key={key.id}
      testID={`key-${key.id}`}
      accessible
      role="button"
      accessibilityLabel={getKeyLabel(key, shiftState).accessibilityLabel}
      // Two thumbs overlap their presses, and React Native's Pressable tracks only one touch.
      exclusive={false}
      touchSoundDisabled
      style={getFrameStyle(key.hitFrame, scale)}
      onPress={() => onPress(key)}
      onPressIn={() => setPressedKey(key)}
      // The other thumb may have pressed the next key already.
      onPressOut={() => setPressedKey(pressedKey => (pressedKey === key ? undefined : pressedKey))}
    />
  ));
});
