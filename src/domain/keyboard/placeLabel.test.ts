import { FONT_IDS } from '../../data/fonts';
import { createKeyGeometry } from './keyGeometry';
import { getKeyLabel } from './keyLabel';
import { placeLabel } from './placeLabel';

const INTER = { fontFamily: 'Inter-Medium', fontSize: 21, cornerRadius: 6 };

function placeLabels(appearance, { layer = 'letters', shiftState = 'off', width = 390 } = {}) {
  const { keys } = createKeyGeometry({
    width,
    layer,
    layoutId: 'qwerty',
    numberRowEnabled: false,
    keyboardHeight: 'medium',
    formFactor: 'portrait',
  });
  return Object.fromEntries(
    keys.map(key => [key.id, placeLabel(getKeyLabel(key, shiftState), key.frame, appearance, 1)]),
  );
}

describe('placeLabel', () => {
  it("uses the theme's font and size for a label that fits", () => {
    expect(placeLabels(INTER).q).toMatchObject({ fontFamily: 'Inter-Medium', fontSize: 21 });
  });

  it('shrinks only the labels that would not fit', () => {
    const { w, i } = placeLabels({ ...INTER, fontSize: 28 }, { shiftState: 'on', width: 320 });

    expect([w.fontSize < 28, i.fontSize]).toEqual([true, 28]);
  });

  it('keeps a shrunk character on the shared baseline', () => {
    const { w, i } = placeLabels({ ...INTER, fontSize: 28 }, { shiftState: 'on', width: 320 });

    expect(w.baselineY).toBe(i.baselineY);
  });

  it('draws icons from Ionicons', () => {
    expect(placeLabels(INTER).delete.fontFamily).toBe('Ionicons');
  });

  it.each(FONT_IDS)('gives every label a positive size in %s', fontFamily => {
    const labels = ['letters', 'numbers', 'symbols', 'emoji'].flatMap(layer =>
      Object.values(placeLabels({ ...INTER, fontFamily }, { layer, shiftState: 'locked' })),
    );

    expect(labels.filter(label => !(label.fontSize > 0))).toEqual([]);
  });
});
