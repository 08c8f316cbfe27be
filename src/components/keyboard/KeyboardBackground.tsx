import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useServices } from '../../context/services';
import type { Appearance } from '../../domain/theme/resolveAppearance';

export function KeyboardBackground({
  appearance,
  ...viewProps
}: ViewProps & { appearance: Appearance }): ReactElement {
  const { LinearGradient } = useServices();
  return (
    <LinearGradient
      {...viewProps}
      colors={[appearance.backgroundColor, appearance.backgroundEndColor]}
    />
  );
}
