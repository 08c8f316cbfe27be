import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { WHITE } from '../../../domain/theme/color';
import { formatHsl } from '../../../domain/theme/hueColors';
import { strings } from '../../../localization/strings';
import { MIN_TARGET_SIZE } from '../../../styles/tokens';

const SECTOR_COUNT = 36;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;

function formatPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${Math.cos(radians).toFixed(3)} ${(-Math.sin(radians)).toFixed(3)}`;
}

/** Sectors of the unit circle. Each overlaps the next, so that no seam shows between them. */
const SECTORS = Array.from({ length: SECTOR_COUNT }, (_, index) => {
  const hue = index * SECTOR_DEGREES;
  return {
    path: `M0 0L${formatPoint(hue)}A1 1 0 0 0 ${formatPoint(hue + 2 * SECTOR_DEGREES)}Z`,
    color: formatHsl(hue, 95, 56),
  };
});

function WheelIcon(): ReactElement {
  return (
    <Svg width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} viewBox="-1 -1 2 2">
      <Defs>
        <RadialGradient id="saturation">
          <Stop offset="0" stopColor={WHITE} />
          <Stop offset="0.9" stopColor={WHITE} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      {SECTORS.map(({ path, color }) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Circle r="1" fill="url(#saturation)" />
    </Svg>
  );
}

interface PickerToggleProps {
  isWheelOpen: boolean;
  onPress(): void;
}

/** Switches between the swatches and the wheel, and depicts the one that it opens. */
export function PickerToggle({ isWheelOpen, onPress }: PickerToggleProps): ReactElement {
  return isWheelOpen ? (
    <IconButton icon="apps" fill="selected" label={strings.editor.showSwatches} onPress={onPress} />
  ) : (
    <Touchable aria-label={strings.editor.showWheel} onPress={onPress}>
      <WheelIcon />
    </Touchable>
  );
}
