import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LinearGradientProps } from '../../src/context/services';

/** Stands in for react-native-linear-gradient, which has no web build. */
export function CssLinearGradient({
  colors,
  style,
  ...viewProps
}: LinearGradientProps): ReactElement {
  const backgroundImage = `linear-gradient(${colors.join(', ')})`;
  return <View {...viewProps} style={[style, { backgroundImage }]} />;
}
