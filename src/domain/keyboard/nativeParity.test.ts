import { readFileSync } from 'node:fs';

import { BUILT_IN_THEMES } from '../../data/builtInThemes';
import { createKeyGeometry } from './keyGeometry';
import { getKeyLabel } from './keyLabel';
import { placeLabel } from './placeLabel';

/** Both cores draw this file from the `large-script-font` entry of drawings.json. */
const REFERENCE_COMMANDS = readFileSync('keyboards/parity/reference-drawing.txt', 'utf8')
  .split('\n')
  .map(line => line.split(' '));

const theme = BUILT_IN_THEMES.find(({ id }) => id === 'love-letter');
const geometry = createKeyGeometry({
  width: 568,
  formFactor: 'landscape',
  layer: 'letters',
  layoutId: 'qwerty',
  numberRowEnabled: true,
  keyboardHeight: 'short',
});

function formatHundredths(values) {
  return values.map(value => String(Math.floor(value * 100 + 0.5001)));
}

describe('the in-app keyboard', () => {
  it('has the same key frames as the native keyboards', () => {
    const frames = geometry.keys.map(({ frame }) =>
      formatHundredths([frame.x, frame.y, frame.width, frame.height]),
    );

    const fills = REFERENCE_COMMANDS.filter(([type]) => type === 'rect').slice(-frames.length);
    expect(frames).toEqual(fills.map(fields => fields.slice(1, 5)));
  });

  it('places labels as the native keyboards do', () => {
    const labels = geometry.keys
      .map(key => placeLabel(getKeyLabel(key, 'on'), key.frame, theme, geometry.labelScale))
      .map(({ text, fontFamily, fontSize, x, baselineY }) => [
        text,
        fontFamily,
        ...formatHundredths([fontSize, x, baselineY]),
      ]);

    const texts = REFERENCE_COMMANDS.filter(([type]) => type === 'text');
    expect(labels).toEqual(texts.map(fields => fields.slice(1, 6)));
  });
});
