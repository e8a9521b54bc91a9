import { getSourceUrlAtTime, getTimestampUrl } from './timestampUrl';

describe('getSourceUrlAtTime', () => {
  it.each([
    ['https://www.youtube.com/watch?v=X', 'https://www.youtube.com/watch?v=X&t=252s'],
    ['https://youtu.be/X?t=10', 'https://youtu.be/X?t=252s'],
    ['https://www.dailymotion.com/video/X', 'https://www.dailymotion.com/video/X?start=252'],
    ['https://example.org/talk.mp3?signature=a%20b#t=5', 'https://example.org/talk.mp3?signature=a%20b#t=252'],
    ['https://youtube.com.example.org/watch', 'https://youtube.com.example.org/watch#t=252'],
  ])('sets the time of %s', (sourceUrl, expected) => {
    expect(getSourceUrlAtTime(sourceUrl, 252_900)).toBe(expected);
  });
});

describe('getTimestampUrl', () => {
  it('links into the app for an item without a source address', () => {
    expect(getTimestampUrl({ id: 'item-1', sourceUrl: null }, 48_000)).toBe('dogear://item/item-1?startMs=48000');
  });
});
