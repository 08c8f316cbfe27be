import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../test/renderApp';
import { chooseOption, getStoredThemes, openNewTheme, typeText } from '../../../test/themeEditor';
import * as appTextModule from '../../components/AppText';

/** With the 28-point thumb, one unit of corner radius is 10 points. */
const SLIDER_WIDTH = 228;

function getPreviewPaths() {
  const keys = screen.getByTestId('keyboard-keys', { includeHiddenElements: true });
  return keys
    .queryAll(element => typeof element.props.d === 'string')
    .map(({ props }) => ({ pathData: props.d, fill: props.fill }));
}

/** Returns the straight length and corner radius of the first key's top edge, as path commands. */
function getFirstKeyTopEdge() {
  return getPreviewPaths()[0].pathData.match(/h[\d.]+a[\d.]+/)[0];
}

function getRadiusSlider() {
  return screen.getByRole('slider', { name: 'Corner radius' });
}

async function openKeysSection() {
  const app = await openNewTheme();
  await chooseOption('Keys');
  await fireEvent(screen.getByTestId('Corner radius thumb'), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH } },
  });
  return app;
}

/** A worklet reaches React through a microtask, which the fake timers hold back. */
async function dispatchGestureEvent(dispatch: () => void) {
  await act(async () => {
    dispatch();
    jest.runAllTicks();
  });
}

/** Moves the corner radius thumb through `positions`, and returns a function that releases it. */
async function dragRadiusSlider(...positions: number[]) {
  const gesture = createGestureController('Corner radius thumb');
  await dispatchGestureEvent(() => gesture.begin({ x: positions[0] }));
  await dispatchGestureEvent(() => gesture.activate({ x: positions[0] }));
  for (const x of positions) {
    await dispatchGestureEvent(() => gesture.update({ x }));
  }
  return () => dispatchGestureEvent(() => gesture.end());
}

async function adjustSlider(name: string, actionName: string) {
  await fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('the sliders', () => {
  it('acceptance check 3: dragging corner radius to 20 rounds the preview keys at once', async () => {
    const { storage } = await openKeysSection();
    const writeCount = storage.writtenKeys.length;
    expect(getFirstKeyTopEdge()).toMatch(/a6$/);

    await dragRadiusSlider(74, 214);

    expect(getFirstKeyTopEdge()).toMatch(/^h0a/);
    expect(storage.writtenKeys).toHaveLength(writeCount);
  });

  it('clamp a drag beyond the track', async () => {
    await openKeysSection();

    await dragRadiusSlider(74, 900);

    expect(getRadiusSlider()).toHaveAccessibilityValue({ now: 20 });
  });

  it('can be adjusted with a screen reader', async () => {
    await openKeysSection();

    await adjustSlider('Font size', 'decrement');

    expect(screen.getByRole('slider', { name: 'Font size' })).toHaveAccessibilityValue({ now: 20 });
  });

  it('clamp a screen reader adjustment', async () => {
    await openKeysSection();
    const release = await dragRadiusSlider(74, 0);
    await release();

    await adjustSlider('Corner radius', 'decrement');

    expect(getRadiusSlider()).toHaveAccessibilityValue({ now: 0 });
  });

  it('re-render no unrelated control during a drag', async () => {
    const textSpy = jest.spyOn(appTextModule, 'AppText');
    await openKeysSection();
    await adjustSlider('Corner radius', 'increment');
    textSpy.mockClear();

    await dragRadiusSlider(114);

    const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
    textSpy.mockRestore();
    expect(renderedTexts).toEqual(['Corner radius', 10]);
  });
});

describe('Undo', () => {
  it('is disabled before the first change', async () => {
    await openNewTheme();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('reverts one whole drag', async () => {
    await openKeysSection();
    const releaseFirstDrag = await dragRadiusSlider(84, 94, 114);
    await releaseFirstDrag();
    const releaseSecondDrag = await dragRadiusSlider(124, 164, 214);
    await releaseSecondDrag();

    await pressButton('Undo');

    expect(getRadiusSlider()).toHaveAccessibilityValue({ now: 10 });
  });

  it('reverts Surprise me', async () => {
    await openNewTheme();
    const initialPaths = getPreviewPaths();
    await pressButton('Surprise me');
    expect(getPreviewPaths()).not.toEqual(initialPaths);

    await pressButton('Undo');

    expect(getPreviewPaths()).toEqual(initialPaths);
  });

  it('reverts invalid hex text', async () => {
    await openNewTheme();
    await typeText('Key colour hex', '#12GG00');

    await pressButton('Undo');

    expect(screen.getByLabelText('Key colour hex')).toHaveDisplayValue('#FFFFFF');
  });
});

describe('the hex field', () => {
  it('keeps the last valid colour in the preview', async () => {
    await openNewTheme();
    await typeText('Key colour hex', '#FFC59E');
    const validPaths = getPreviewPaths();

    await typeText('Key colour hex', '#FFC59');

    expect(getPreviewPaths()).toEqual(validPaths);
  });

  it('does not flag a colour that is still being typed', async () => {
    await openNewTheme();
    await fireEvent(screen.getByLabelText('Key colour hex'), 'focus');

    await typeText('Key colour hex', '#FF');

    expect(screen.queryByText(/^Type six/)).toBeNull();
  });

  it('shows a swatch that is picked after typing', async () => {
    await openNewTheme();
    await typeText('Key colour hex', 'abcdef');

    await chooseOption('Peach');

    expect(screen.getByLabelText('Key colour hex')).toHaveDisplayValue('#FFC59E');
  });

  it('returns to the background when its gradient is turned off', async () => {
    await openNewTheme();
    await fireEvent.press(screen.getByRole('switch', { name: 'Gradient' }));
    expect(screen.getByLabelText('Gradient end colour hex')).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole('switch', { name: 'Gradient' }));

    expect(screen.getByLabelText('Background colour hex')).toHaveDisplayValue('#CFD4DD');
  });
});

describe('low contrast', () => {
  it('does not block Save', async () => {
    const { storage } = await openNewTheme();
    await chooseOption('Ink');
    expect(screen.getByText('Hard to read')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getStoredThemes(storage)).toMatchObject([{ keyColor: '#111827' }]);
  });

  it('is fixed with one tap', async () => {
    await openNewTheme();
    await chooseOption('Ink');

    await pressButton(/Fix the text colour/);

    expect(screen.getByText('Contrast 4.5:1')).toBeOnTheScreen();
  });
});

it('shows each of the 20 fonts in itself', async () => {
  await openNewTheme();

  await chooseOption('Font');

  expect(screen.getAllByText('Qwerty')).toHaveLength(20);
  expect(within(screen.getByRole('radio', { name: 'Oswald' })).getByText('Qwerty')).toHaveStyle({
    fontFamily: 'Oswald-Medium',
  });
});
