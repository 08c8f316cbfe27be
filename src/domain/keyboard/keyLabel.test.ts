import { getKeyLabel } from './keyLabel';

describe('getKeyLabel', () => {
  it('capitalizes a letter while shift is on', () => {
    expect(getKeyLabel({ id: 'q', kind: 'character' }, 'on')).toEqual({
      text: 'Q',
      style: 'character',
      accessibilityLabel: 'Capital Q',
    });
  });

  it('names punctuation for screen readers', () => {
    expect(getKeyLabel({ id: '.', kind: 'character' }, 'on').accessibilityLabel).toBe('Full stop');
  });

  it.each([
    ['off', '⇧'],
    ['on', '⬆'],
    ['locked', '⇪'],
  ])('shows shift state %s as %s', (shiftState, expectedText) => {
    expect(getKeyLabel({ id: 'shift', kind: 'shift' }, shiftState).text).toBe(expectedText);
  });
});
