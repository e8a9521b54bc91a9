import { useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useItemScreen } from '@/hooks/useItemScreen';

import { MAX_PLAYER_HEIGHT } from './Player';

const SHRINK_OFFSET = 32;

/** Returns a scroll handler that shrinks the player while the content scrolls and restores it at the top. */
export function useCompactPlayerOnScroll(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const { item, viewStore } = useItemScreen();
  const previousOffset = useRef(0);

  return useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // Content that fits beside a compact player would jump back to its top and restore the player at once.
      const isLongContent = contentSize.height - layoutMeasurement.height > MAX_PLAYER_HEIGHT;
      const hasMoved = contentOffset.y !== previousOffset.current;
      const hasReturnedToTop = contentOffset.y <= 0 && previousOffset.current > 0;
      previousOffset.current = contentOffset.y;
      if (hasMoved && isLongContent && contentOffset.y > SHRINK_OFFSET) viewStore.setState({ isPlayerCompact: true });
      // The status card of an unfinished item needs the room.
      if (hasReturnedToTop && item.status === 'ready') viewStore.setState({ isPlayerCompact: false });
    },
    [item.status, viewStore],
  );
}
