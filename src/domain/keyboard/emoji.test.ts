import { listEmojis } from './emoji';

describe('listEmojis', () => {
  it('lists a category in Unicode order, with names', () => {
    expect(listEmojis('smileys')[0]).toEqual({ text: '😀', name: 'grinning face' });
  });
});
