import { LAYOUT_IDS } from '../settings/settings';
import { createKeyGeometry, getFormFactor } from './keyGeometry';

function createGeometry(overrides = {}) {
  return createKeyGeometry({
    width: 390,
    layoutId: 'qwerty',
    layer: 'letters',
    numberRowEnabled: false,
    keyboardHeight: 'medium',
    formFactor: 'portrait',
    ...overrides,
  });
}

function listKeyIds(overrides) {
  return createGeometry(overrides).keys.map(key => key.id);
}

describe('createKeyGeometry', () => {
  it('is 232 high in portrait', () => {
    expect(createGeometry().height).toBe(232);
  });

  it('makes keys 44 high with 5 between', () => {
    const [q, w] = createGeometry().keys;

    expect([q.frame.height, w.frame.x - q.frame.x - q.frame.width]).toEqual([
      44,
      expect.closeTo(5),
    ]);
  });

  it.each(LAYOUT_IDS)('has each letter once in %s', layoutId => {
    const letters = listKeyIds({ layoutId }).filter(id => /^[a-z]$/.test(id));

    expect(letters.sort().join('')).toBe('abcdefghijklmnopqrstuvwxyz');
  });

  it('omits the bottom row full stop from a layout that has its own', () => {
    expect(listKeyIds({ layoutId: 'dvorak' }).slice(-3)).toEqual(['emoji', 'space', 'return']);
  });

  it('adds the number row above the letters', () => {
    expect(listKeyIds({ numberRowEnabled: true }).slice(0, 11).join('')).toBe('1234567890q');
  });

  it.each(['numbers', 'symbols', 'emoji'])('keeps its height in the %s layer', layer => {
    expect(createGeometry({ layer, numberRowEnabled: true }).height).toBeCloseTo(275.2);
  });

  it('fits nine emoji columns above the category bar', () => {
    expect(createGeometry({ layer: 'emoji' }).emojiPanel).toMatchObject({
      columnCount: 9,
      gridFrame: { height: 170 },
    });
  });
});

describe('getFormFactor', () => {
  it.each([
    [390, 844, 'portrait'],
    [844, 390, 'landscape'],
    [820, 1180, 'tablet'],
    [320, 1180, 'portrait'],
  ])('for a keyboard %i wide on a screen %i high is %s', (width, screenHeight, expected) => {
    expect(getFormFactor(width, screenHeight)).toBe(expected);
  });
});
