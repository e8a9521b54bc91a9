import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on the smallest phones, and on any phone with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
