import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** True when a full-size player leaves too little room for the transcript, at the user's text size. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
