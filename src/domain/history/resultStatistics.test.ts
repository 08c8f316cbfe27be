import { createResult } from '../../../test/factories';
import { calculateAverageWpm, findBestResult, isPersonalBest } from './resultStatistics';

describe('findBestResult', () => {
  it('skips a faster result below 85% accuracy', () => {
    const results = [
      createResult({ wpm: 90, accuracy: 84.9 }),
      createResult({ wpm: 40, accuracy: 85 }),
    ];

    expect(findBestResult(results).wpm).toBe(40);
  });

  it('prefers the older of two equal results', () => {
    const results = [createResult({ id: 'newer' }), createResult({ id: 'older' })];

    expect(findBestResult(results).id).toBe('older');
  });
});

describe('calculateAverageWpm', () => {
  it('rounds to one decimal', () => {
    expect(calculateAverageWpm([40, 50, 50].map(wpm => createResult({ wpm })))).toBe(46.7);
  });

  it('is undefined without results', () => {
    expect(calculateAverageWpm([])).toBeUndefined();
  });
});

describe('isPersonalBest', () => {
  it.each([
    ['a slower earlier result', [{ wpm: 49.9 }], true],
    ['no earlier result', [], false],
    ['an equal earlier result', [{ wpm: 50 }, { wpm: 30 }], false],
    ['a faster earlier result', [{ wpm: 30 }, { wpm: 51 }], false],
    ['a slower result of another duration', [{ wpm: 30, durationSec: 30 }], false],
    ['a faster result of another duration', [{ wpm: 30 }, { wpm: 70, durationSec: 30 }], true],
    ['a faster but inaccurate result', [{ wpm: 30 }, { wpm: 70, accuracy: 60 }], true],
  ])('judges 50 WPM after %s', (_, earlierResults, expected) => {
    const latestResult = createResult({ id: 'latest', wpm: 50 });

    expect(isPersonalBest(latestResult, earlierResults.map(createResult))).toBe(expected);
  });

  it('needs 85% accuracy', () => {
    const latestResult = createResult({ id: 'latest', wpm: 90, accuracy: 84.9 });

    expect(isPersonalBest(latestResult, [createResult()])).toBe(false);
  });
});
