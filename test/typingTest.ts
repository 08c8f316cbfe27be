import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './renderApp';

function collectText(node): string {
  return typeof node === 'string' ? node : node.children.map(collectText).join('');
}

export function readPassage(): string {
  return collectText(screen.getByTestId('typing-passage'));
}

/** Starts a test from any tab, and returns its passage. */
export async function startTest(): Promise<string> {
  await openTab('Speed test');
  await pressButton('Start');
  return readPassage();
}

export async function setFieldText(fieldText: string): Promise<void> {
  await fireEvent.changeText(screen.getByTestId('typing-input'), fieldText);
}

/** Appends `text` to the field one word at a time, as glide typing does. */
export async function typeText(text: string): Promise<void> {
  for (const word of text.split(/(?<= )/)) {
    await setFieldText(screen.getByTestId('typing-input').props.value + word);
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Types `charCount` correct characters into the open 60 s test, and lets it expire. */
export async function finishTest(charCount: number): Promise<void> {
  await typeText(readPassage().slice(0, charCount));
  await advanceTime(60_000);
}
