import fc from 'fast-check';

import { FONT_IDS } from '../src/data/fonts';
import { CORNER_RADIUS_RANGE, FONT_SIZE_RANGE, KEY_STYLES } from '../src/domain/theme/theme';

export const colorArbitrary = fc
  .uint8Array({ minLength: 3, maxLength: 3 })
  .map(channels => `#${Buffer.from(channels).toString('hex').toUpperCase()}`);

export const themeStyleArbitrary = fc.record({
  keyColor: colorArbitrary,
  keyTextColor: colorArbitrary,
  backgroundColor: colorArbitrary,
  backgroundEndColor: fc.option(colorArbitrary),
  accentColor: colorArbitrary,
  keyStyle: fc.constantFrom(...KEY_STYLES),
  cornerRadius: fc.integer(CORNER_RADIUS_RANGE),
  fontSize: fc.integer(FONT_SIZE_RANGE),
  fontFamily: fc.constantFrom(...FONT_IDS),
});
