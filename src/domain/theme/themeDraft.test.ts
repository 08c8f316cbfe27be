import { createTheme } from '../../../test/factories';
import { MINIMAL_THEME } from '../../data/builtInThemes';
import {
  createDraft,
  findInvalidColorField,
  findNameError,
  setAccentAutomatic,
  setColor,
  setGradientEnabled,
  setHexText,
} from './themeDraft';

const DRAFT = createDraft('My theme', MINIMAL_THEME);

describe('the accent', () => {
  it('follows the other colours at first', () => {
    expect(setColor(DRAFT, 'keyTextColor', '#7A2248').style.accentColor).toBe('#7A2248');
  });

  it('stops following once it is set', () => {
    const draft = setColor(DRAFT, 'accentColor', '#10B981');

    expect(setColor(draft, 'keyTextColor', '#7A2248').style.accentColor).toBe('#10B981');
  });

  it('does not follow in a theme that has its own accent', () => {
    const draft = createDraft('Copy', createTheme({ accentColor: '#10B981' }));

    expect(setColor(draft, 'keyTextColor', '#14275E').style.accentColor).toBe('#10B981');
  });

  it('is derived again when it is made automatic', () => {
    const draft = setColor(DRAFT, 'accentColor', '#10B981');

    expect(setAccentAutomatic(draft, true).style.accentColor).toBe('#2563EB');
  });
});

describe('invalid hex text', () => {
  it('leaves the style unchanged', () => {
    expect(setHexText(DRAFT, 'keyColor', '#12GG00').style).toEqual(DRAFT.style);
  });

  it('is discarded when a colour is picked for its field', () => {
    const draft = setColor(setHexText(DRAFT, 'keyColor', '#12'), 'keyColor', '#FFC59E');

    expect(findInvalidColorField(draft)).toBeUndefined();
  });

  it('is kept when a colour is picked for another field', () => {
    const draft = setColor(setHexText(DRAFT, 'keyColor', ''), 'keyTextColor', '#FFC59E');

    expect(findInvalidColorField(draft)).toBe('keyColor');
  });

  it('is discarded with the gradient that it belongs to', () => {
    const draft = setHexText(setGradientEnabled(DRAFT, true), 'backgroundEndColor', '#12');

    expect(findInvalidColorField(setGradientEnabled(draft, false))).toBeUndefined();
  });
});

it.each([
  ['   ', 'empty'],
  ['\u200B', 'empty'],
  [` ${'🎨'.repeat(30)} `, undefined],
  ['a'.repeat(31), 'too_long'],
  [' CAFE\u0301 ', 'already_used'],
])('findNameError(%j) returns %s', (name, expected) => {
  expect(findNameError(name, new Set(['café']))).toBe(expected);
});
