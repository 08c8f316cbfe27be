import { isPartialHexInput, parseHexInput } from './hexInput';

it.each(['#FFC59E', '#ffc59e', 'FfC59e', '  #ffc59e\n', '\u200E#FFC59E', '＃ＦＦＣ５９Ｅ'])(
  'parses %j as #FFC59E',
  text => {
    expect(parseHexInput(text)).toBe('#FFC59E');
  },
);

it.each(['', '#', '#12GG00', '#FFF', '#FFC59E00', '##FFC59E', 'FFC 59E', 'red'])(
  'rejects %j',
  text => {
    expect(parseHexInput(text)).toBeUndefined();
  },
);

it.each([
  ['', true],
  ['#ffc59', true],
  ['#12G', false],
  ['#FFC59E0', false],
])('reports whether %j can still become a colour', (text, expected) => {
  expect(isPartialHexInput(text)).toBe(expected);
});
