import type { ReactElement } from 'react';

import { insetFrame, roundFrame } from '../../domain/keyboard/frame';
import { getKeyLabel } from '../../domain/keyboard/keyLabel';
import { placeLabel } from '../../domain/keyboard/placeLabel';
import { resolveAppearance } from '../../domain/theme/resolveAppearance';
import type { ThemeStyle } from '../../domain/theme/theme';
import { DrawingView } from './DrawingView';
import { KeyboardBackground } from './KeyboardBackground';
import { createKeyDrawing } from './keyDrawing';

const KEY_WIDTH = 36;
const KEY_HEIGHT = 44;
const LABEL = getKeyLabel({ id: 'a', kind: 'character' }, 'off');

interface KeySampleProps {
  themeStyle: ThemeStyle;
  width: number;
  height: number;
}

/** One full-size key, centred on the theme's background. */
export function KeySample({ themeStyle, width, height }: KeySampleProps): ReactElement {
  const appearance = resolveAppearance(themeStyle);
  const frame = insetFrame(
    { x: 0, y: 0, width, height },
    (width - KEY_WIDTH) / 2,
    (height - KEY_HEIGHT) / 2,
  );
  const key = {
    shape: roundFrame(frame, appearance.cornerRadius),
    label: placeLabel(LABEL, frame, appearance, 1),
    paint: appearance.keyPaints.character.idle,
  };
  const drawing = createKeyDrawing([key], [key], appearance);
  return (
    <KeyboardBackground appearance={appearance} style={{ width, height }}>
      <DrawingView drawings={[drawing]} size={{ width, height }} scale={1} />
    </KeyboardBackground>
  );
}
