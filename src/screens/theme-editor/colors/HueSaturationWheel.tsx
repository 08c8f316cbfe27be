import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import WheelColorPicker from 'react-native-wheel-color-picker';

import { SPACING } from '../../../styles/tokens';
import { useScrollControl } from '../ControlsScrollView';

/** The library's minimum size. */
const WHEEL_SIZE = 200;
const THUMB_SIZE = 28;

interface HueSaturationWheelProps {
  /** A colour at full brightness. */
  color: string;
  onChange(color: string): void;
  onChangeEnd(): void;
}

/**
 * Adapts the library's wheel to report only what a finger picks. The library also reports a rounded
 * copy of its `color` prop on layout and on each prop change, always followed by a completion.
 */
export function HueSaturationWheel({
  color,
  onChange,
  onChangeEnd,
}: HueSaturationWheelProps): ReactElement {
  const { setScrollEnabled } = useScrollControl();
  const isDragging = useRef(false);
  // The library reports the colour under a new touch before it reports the touch.
  const touchedColor = useRef<string>(undefined);
  // A prop change would animate the thumb away from the finger, so a drag freezes the prop.
  const [frozenColor, setFrozenColor] = useState<string>();

  function startDrag(): void {
    isDragging.current = true;
    setFrozenColor(color);
    setScrollEnabled(false);
    if (touchedColor.current) {
      onChange(touchedColor.current);
    }
  }

  function reportColor(nextColor: string): void {
    touchedColor.current = nextColor;
    if (isDragging.current) {
      onChange(nextColor);
    }
  }

  function endDrag(): void {
    touchedColor.current = undefined;
    if (isDragging.current) {
      isDragging.current = false;
      setFrozenColor(undefined);
      setScrollEnabled(true);
      onChangeEnd();
    }
  }

  // The library has no accessibility support; the hex field and the swatches serve screen readers.
  return (
    <View
      aria-hidden
      testID="color-wheel"
      onTouchEnd={endDrag}
      onTouchCancel={endDrag}
      style={styles.wheel}
    >
      <WheelColorPicker
        noSnap
        sliderHidden
        swatches={false}
        thumbSize={THUMB_SIZE}
        color={frozenColor ?? color}
        onInteractionStart={startDrag}
        onColorChange={reportColor}
        onColorChangeComplete={endDrag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library pads the wheel by half a thumb, which would double the gaps around it.
  wheel: {
    marginVertical: -SPACING.md,
    width: WHEEL_SIZE,
    height: WHEEL_SIZE,
    alignSelf: 'center',
  },
});
