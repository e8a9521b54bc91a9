import * as fc from 'fast-check';

import { cleanSegments } from './cleanSegments';

const cleanTexts = (texts) =>
  cleanSegments(texts.map((text, index) => ({ startMs: index * 1000, endMs: index * 1000 + 900, text }))).map(
    ({ text }) => text,
  );

it.each(['[BLANK_AUDIO]', ' [Music]', '(upbeat music)', '* Musik *', '♪ ♪', '（音楽）', '...', ''])(
  'drops the segment %j',
  (text) => expect(cleanTexts([text])).toEqual([]),
);

it.each([
  [' [Music] Welcome back.', 'Welcome back.'],
  ['That was it (audience laughs) for today.', 'That was it for today.'],
  ['>> Good morning.', 'Good morning.'],
])('removes the tag from %j', (text, expectedText) => expect(cleanTexts([text])).toEqual([expectedText]));

it.each([
  'No, no, no.',
  'Go, go, go, go, go!',
  'The function f(x) is linear (for now).',
  'I have a dream. I have a dream.',
  '今天我们讨论珊瑚礁，谢谢。',
  'สวัสดีครับ วันนี้',
])('keeps %j', (text) => expect(cleanTexts([text])).toEqual([text]));

it('collapses a phrase that repeats 30 times in one segment', () => {
  expect(cleanTexts([`So ${'we can see that '.repeat(30)}reefs recover.`])).toEqual([
    'So we can see that reefs recover.',
  ]);
});

it('collapses a segment that repeats 30 times', () => {
  expect(cleanTexts(['Hello.', ...Array(30).fill(' Thank you.'), 'Next.'])).toEqual(['Hello.', 'Thank you.', 'Next.']);
});

it('collapses two segments that alternate', () => {
  const phrases = ['It is warm.', 'The algae leave.'];
  expect(cleanTexts(Array(6).fill(phrases).flat())).toEqual(phrases);
});

it('collapses a loop that stops in the middle of its phrase', () => {
  expect(cleanTexts([`${'It is very warm. '.repeat(9)}It is`])).toEqual(['It is very warm.']);
});

it('collapses a loop in a script without spaces', () => {
  expect(cleanTexts(['谢谢观看。'.repeat(30)])).toEqual(['谢谢观看。']);
});

it('leaves any sentence of distinct words unchanged', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.stringMatching(/^[a-zäßя]{1,8}$/), { minLength: 1 }), (words) => {
      expect(cleanTexts([words.join(' ')])).toEqual([words.join(' ')]);
    }),
  );
});
