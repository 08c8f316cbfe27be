import Ionicons, { type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { useColors } from '../styles/appTheme';
import type { ColorRole } from '../styles/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
