import { createResult } from '../../../test/factories';
import { getFeedback, getRemark } from './feedback';

it.each([
  [19.9, 'Warming up'],
  [20, 'Steady typist'],
  [39.9, 'Steady typist'],
  [40, 'Quick fingers'],
  [59.9, 'Quick fingers'],
  [60, 'Speed demon'],
  [79.9, 'Speed demon'],
  [80, 'Keyboard legend'],
])('describes %d WPM as "%s"', (wpm, expectedFeedback) => {
  expect(getFeedback(wpm, 85)).toBe(expectedFeedback);
});

it('adds the suffix below 85% accuracy', () => {
  expect(getFeedback(50, 84.9)).toBe('Quick fingers — slow down for accuracy');
});

it('remarks on accuracy rather than speed when accuracy is low', () => {
  const result = createResult({ wpm: 90, accuracy: 60, typedChars: 750 });

  expect(getRemark(result)).toBe('Some of those words are new to science.');
});
