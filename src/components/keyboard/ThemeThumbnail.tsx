import { memo, type ReactElement } from 'react';

import { createKeyGeometry } from '../../domain/keyboard/keyGeometry';
import { resolveAppearance } from '../../domain/theme/resolveAppearance';
import type { ThemeStyle } from '../../domain/theme/theme';
import { DrawingView } from './DrawingView';
import { drawKeys } from './drawKeyboard';
import { KeyboardBackground } from './KeyboardBackground';
import { useLayoutPreferences, type LayoutPreferences } from './useLayoutPreferences';

/** A thumbnail is a phone keyboard of this width, scaled. */
const PHONE_WIDTH = 390;

interface ThemeThumbnailProps {
  themeStyle: ThemeStyle;
  width: number;
  preferences?: Partial<LayoutPreferences>;
}

/** A static miniature of the letter layer. */
export const ThemeThumbnail = memo(function ThemeThumbnailView({
  themeStyle,
  width,
  preferences,
}: ThemeThumbnailProps): ReactElement {
  const geometry = createKeyGeometry({
    ...useLayoutPreferences(preferences),
    width: PHONE_WIDTH,
    layer: 'letters',
    formFactor: 'portrait',
  });
  const appearance = resolveAppearance(themeStyle);
  const drawing = drawKeys(geometry.keys, { geometry, appearance, shiftState: 'off' });
  const scale = width / PHONE_WIDTH;
  return (
    <KeyboardBackground appearance={appearance} style={{ width, height: geometry.height * scale }}>
      <DrawingView drawings={[drawing]} size={geometry} scale={scale} hasLabelGlow={false} />
    </KeyboardBackground>
  );
});
