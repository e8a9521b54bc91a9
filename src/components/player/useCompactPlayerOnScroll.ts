import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useItemScreen } from '@/hooks/useItemScreen';

import { MAX_PLAYER_HEIGHT } from './Player';

const SHRINK_OFFSET = 32;

/** Returns a scroll handler that shrinks the player when the content leaves its top and restores it on return. */
export function useCompactPlayerOnScroll(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const { viewStore } = useItemScreen();
  const hasLeftTop = useRef(false);

  return ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    // Content that fits beside a compact player would jump back to its top and restore the player at once.
    const isLongContent = contentSize.height - layoutMeasurement.height > MAX_PLAYER_HEIGHT;
    const shouldToggle = hasLeftTop.current ? contentOffset.y <= 0 : contentOffset.y > SHRINK_OFFSET && isLongContent;
    if (!shouldToggle) return;
    hasLeftTop.current = !hasLeftTop.current;
    viewStore.setState({ isPlayerCompact: hasLeftTop.current });
  };
}
