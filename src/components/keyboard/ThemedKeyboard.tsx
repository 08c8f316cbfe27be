import { useMemo, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Layer } from '../../domain/keyboard/key';
import {
  createKeyGeometry,
  getFormFactor,
  type Key,
  type KeyGeometry,
} from '../../domain/keyboard/keyGeometry';
import { resolveAppearance } from '../../domain/theme/resolveAppearance';
import type { ThemeStyle } from '../../domain/theme/theme';
import { useSetting } from '../../hooks/useSetting';
import { DrawingView } from './DrawingView';
import { drawCategoryBar, drawKeys, drawPopup } from './drawKeyboard';
import { EmojiGrid } from './EmojiGrid';
import { KeyboardBackground } from './KeyboardBackground';
import { KeyTargets } from './KeyTargets';
import { useKeyboardInput, type KeyboardCallbacks } from './useKeyboardInput';
import { useLayoutPreferences, type LayoutPreferences } from './useLayoutPreferences';

interface ThemedKeyboardProps extends KeyboardCallbacks {
  themeStyle: ThemeStyle;
  width: number;
  /** A taller keyboard is scaled down to this height, and keeps `width`. */
  maxHeight?: number;
  preferences?: Partial<LayoutPreferences>;
  /** Applies to the background, so padding extends it around the keys. */
  style?: StyleProp<ViewStyle>;
}

function useScaledGeometry(
  { width, maxHeight = Infinity, preferences }: ThemedKeyboardProps,
  layer: Layer,
): { geometry: KeyGeometry; scale: number } {
  const { layoutId, numberRowEnabled, keyboardHeight } = useLayoutPreferences(preferences);
  const formFactor = getFormFactor(width, useSafeAreaFrame().height);
  return useMemo(() => {
    const options = { layoutId, numberRowEnabled, keyboardHeight, formFactor, layer };
    const scale = Math.min(1, maxHeight / createKeyGeometry({ ...options, width }).height);
    return { geometry: createKeyGeometry({ ...options, width: width / scale }), scale };
  }, [layoutId, numberRowEnabled, keyboardHeight, formFactor, layer, width, maxHeight]);
}

/** A keyboard that types, drawn from the same frames and appearance as the native keyboards. */
export function ThemedKeyboard(props: ThemedKeyboardProps): ReactElement {
  const { themeStyle, width, style, onInsert } = props;
  const { layer, shiftState, categoryId, pressKey } = useKeyboardInput(props);
  const { geometry, scale } = useScaledGeometry(props, layer);
  const [pressedKey, setPressedKey] = useState<Key>();
  const arePopupsEnabled = useSetting('keyPopupsEnabled');

  const appearance = useMemo(() => resolveAppearance(themeStyle), [themeStyle]);
  const scene = useMemo(
    () => ({ geometry, appearance, shiftState }),
    [geometry, appearance, shiftState],
  );
  const drawings = useMemo(() => {
    const { keys, emojiPanel } = scene.geometry;
    return [
      drawKeys(keys.filter(hasOwnShape), scene),
      ...(emojiPanel ? drawCategoryBar(emojiPanel.categoryBarFrame, categoryId, scene) : []),
    ];
  }, [scene, categoryId]);

  // A layer key is gone from the geometry before its press ends.
  const isKeyPressed = pressedKey && geometry.keys.includes(pressedKey) && hasOwnShape(pressedKey);
  return (
    <KeyboardBackground appearance={appearance} testID="keyboard" style={style}>
      <View style={{ width, height: geometry.height * scale }}>
        <DrawingView testID="keyboard-keys" drawings={drawings} size={geometry} scale={scale} />
        {geometry.emojiPanel && (
          <EmojiGrid
            categoryId={categoryId}
            panel={geometry.emojiPanel}
            scale={scale}
            onInsert={onInsert}
          />
        )}
        <KeyTargets
          keys={geometry.keys}
          scale={scale}
          shiftState={shiftState}
          onPress={pressKey}
          setPressedKey={setPressedKey}
        />
        {isKeyPressed && (
          <DrawingView
            testID="keyboard-pressed-key"
            drawings={[
              arePopupsEnabled && pressedKey.kind === 'character'
                ? drawPopup(pressedKey, scene)
                : drawKeys([pressedKey], scene, 'pressed'),
            ]}
            size={geometry}
            scale={scale}
          />
        )}
      </View>
    </KeyboardBackground>
  );
}

function hasOwnShape(key: Key): boolean {
  return key.kind !== 'emojiCategory';
}
