import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the user's text size leaves only a word or two a line beside a timestamp, which then goes above the text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
