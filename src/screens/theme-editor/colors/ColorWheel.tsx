import { colord, type HsvColor } from 'colord';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BLACK } from '../../../domain/theme/color';
import { formatHsv } from '../../../domain/theme/hueColors';
import { setColor, type ColorField } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { useColors } from '../../../styles/appTheme';
import { useScrollControl } from '../ControlsScrollView';
import { useDraftEditor } from '../DraftProvider';
import { Slider } from '../Slider';
import { HueSaturationWheel } from './HueSaturationWheel';
import { useFieldColor } from './useFieldColor';

const BRIGHTNESS_RANGE = { min: 0, max: 100 };
const BRIGHTNESS_STEP = 5;
/** Black has no hue, so picking a hue for it also raises it to this brightness. */
const BRIGHTNESS_AFTER_BLACK = 50;
const TRACK_HEIGHT = 16;

/** Fades from black to transparent, so a new hue changes only the colour behind it. */
const BrightnessShade = memo(function BrightnessShadeGradient(): ReactElement {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="brightness">
          <Stop offset="0" stopColor={BLACK} />
          <Stop offset="1" stopColor={BLACK} stopOpacity="0" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brightness)" />
    </Svg>
  );
});

export function ColorWheel({ field }: { field: ColorField }): ReactElement {
  const colors = useColors();
  const { change, endStep } = useDraftEditor();
  const { revealView } = useScrollControl();
  const containerRef = useRef<ViewInstance>(null);
  const color = useFieldColor(field);
  // A dark `color` has too few levels to recover the hue that was picked for it.
  const [pickedHsv, setPickedHsv] = useState<HsvColor>();
  const hsv = pickedHsv && formatHsv(pickedHsv) === color ? pickedHsv : colord(color).toHsv();
  const brightColor = formatHsv({ ...hsv, v: BRIGHTNESS_RANGE.max });

  function pickHsv(nextHsv: HsvColor): void {
    setPickedHsv(nextHsv);
    change(draft => setColor(draft, field, formatHsv(nextHsv)), `wheel-${field}`);
  }

  return (
    <View ref={containerRef} onLayout={() => revealView(containerRef.current)}>
      <HueSaturationWheel
        color={brightColor}
        onChange={hue => pickHsv({ ...colord(hue).toHsv(), v: hsv.v || BRIGHTNESS_AFTER_BLACK })}
        onChangeEnd={endStep}
      />
      <Slider
        label={strings.editor.brightness}
        range={BRIGHTNESS_RANGE}
        value={Math.round(hsv.v)}
        accessibilityStep={BRIGHTNESS_STEP}
        onChange={brightness => pickHsv({ ...hsv, v: brightness })}
        onChangeEnd={endStep}
        track={
          <View style={[styles.track, { backgroundColor: brightColor, borderColor: colors.track }]}>
            <BrightnessShade />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});
