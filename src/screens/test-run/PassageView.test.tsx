import { act, render, screen } from '@testing-library/react-native';

import { createSession } from '../../domain/typing-test/testSession';
import { AppThemeProvider } from '../../styles/appTheme';
import { LIGHT_COLORS } from '../../styles/colors';
import { PassageView } from './PassageView';
import { TestSessionStore } from './TestSessionStore';
import * as wordTextModule from './WordText';

const GRID = { fontSize: 20, charWidth: 12, lineHeight: 40 };
const PASSAGE = 'The boat left before dawn, and the gulls followed it. '.repeat(24);

async function renderView(fieldText) {
  const store = new TestSessionStore(createSession({ id: 'harbour', text: PASSAGE }, 60));
  for (let length = 1; length <= fieldText.length; length++) {
    store.changeText(fieldText.slice(0, length));
  }
  await render(<PassageView store={store} grid={GRID} columnCount={24} visibleLineCount={5} />, {
    wrapper: AppThemeProvider,
  });
  return store;
}

describe('a keystroke', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['inside a word', 6, ['boat ']],
    ['that ends a word', 8, ['boat ', 'left ']],
    ['at character 1,000', 1000, ['and ']],
  ])('%s re-renders only the words that changed', async (_, index, expectedWords) => {
    const renderWord = jest.spyOn(wordTextModule, 'WordText');
    const store = await renderView(PASSAGE.slice(0, index));
    renderWord.mockClear();

    await act(() => store.changeText(PASSAGE.slice(0, index + 1)));

    expect(renderWord.mock.calls.map(([props]) => props.word.text)).toEqual(expectedWords);
  });
});

it('colours correct letters green and wrong ones red', async () => {
  await renderView('Thx');

  expect(screen.getByText('Th')).toHaveStyle({ color: LIGHT_COLORS.correct });
  expect(screen.getByText('e')).toHaveStyle({ color: LIGHT_COLORS.destructive });
});

it('underlines a wrong letter', async () => {
  await renderView('Thx');

  expect(screen.getByTestId('error-mark')).toHaveStyle({ left: 24, width: 12 });
});

it('keeps its line breaks after extra letters', async () => {
  await renderView('The booooat left');

  expect(screen.getAllByText('The boat left before')[0]).toBeOnTheScreen();
});
