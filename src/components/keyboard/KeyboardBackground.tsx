import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useServices } from '../../context/services';
import type { Appearance } from '../../domain/theme/resolveAppearance';

export function KeyboardBackground({
  appearance: { backgroundColor, backgroundEndColor },
  style,
  children,
  ...viewProps
}: ViewProps & { appearance: Appearance }): ReactElement {
  const { LinearGradient } = useServices();
  return (
    <View {...viewProps} style={[style, { backgroundColor }]}>
      {/* As a container on iOS, the gradient would skip its padding and offset its children twice. */}
      {backgroundEndColor !== backgroundColor && (
        <LinearGradient
          colors={[backgroundColor, backgroundEndColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
