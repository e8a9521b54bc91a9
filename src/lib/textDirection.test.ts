import { isRightToLeftText } from './textDirection';

describe('isRightToLeftText', () => {
  it.each([
    ['ما هو ابيضاض المرجان؟', true],
    ['NOAA تراقب حرارة سطح البحر', true],
    ['What does مرجان mean here?', false],
    ['123', false],
  ])('classifies %j by most of its letters', (text, expected) => {
    expect(isRightToLeftText(text)).toBe(expected);
  });
});
