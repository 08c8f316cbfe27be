import { pickPassage } from './passage';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, 'first'],
  [0.5, 'third'],
  [0.999, 'third'],
])('skips the previous passage for the random value %d', (randomValue, expectedId) => {
  const passages = ['first', 'second', 'third'].map(id => ({ id, text: id }));
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(pickPassage(passages, 'second').id).toBe(expectedId);
});
