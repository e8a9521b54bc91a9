import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Segment } from '@/types/item';

/** The target rests at this share of the list's height, below a line of context. */
const TARGET_VIEW_POSITION = 0.25;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface ScrollToTarget {
  listRef: RefObject<FlashListRef<Segment> | null>;
  /** False from the moment the user scrolls until `resumeFollowing` or a new `resetKey`. */
  isFollowing: boolean;
  resumeFollowing(): void;
  listProps: { onLoad(): void; onScrollBeginDrag(): void; onScroll: ScrollHandler };
}

/** Keeps the row at `targetIndex` in view, until the user scrolls away. */
export function useScrollToTarget(targetIndex: number, resetKey: string, onUserScroll: ScrollHandler): ScrollToTarget {
  const listRef = useRef<FlashListRef<Segment>>(null);
  const pendingScrollCount = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [suspendedKey, setSuspendedKey] = useState<string | null>(null);
  if (suspendedKey !== null && suspendedKey !== resetKey) setSuspendedKey(null);
  const isFollowing = suspendedKey === null;
  const resumeFollowing = useCallback(() => setSuspendedKey(null), []);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || !isFollowing || targetIndex < 0) return;
    const animated = !isMotionReduced && isRowVisible(list, targetIndex);
    pendingScrollCount.current++;
    void list
      .scrollToIndex({ index: targetIndex, animated, viewPosition: TARGET_VIEW_POSITION })
      .finally(() => pendingScrollCount.current--);
  }, [targetIndex, isLoaded, isFollowing, isMotionReduced]);

  const handleScroll: ScrollHandler = (event) => {
    const list = listRef.current;
    if (!list || !isLoaded || pendingScrollCount.current > 0) return;
    // A screen reader, a mouse wheel and a tap on the status bar all scroll without a drag.
    const hasLeftTarget = !isFollowing || !isRowVisible(list, targetIndex);
    if (!hasLeftTarget) return;
    setSuspendedKey(resetKey);
    onUserScroll(event);
  };

  return {
    listRef,
    isFollowing,
    resumeFollowing,
    listProps: {
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setSuspendedKey(resetKey),
      onScroll: handleScroll,
    },
  };
}

function isRowVisible(list: FlashListRef<Segment>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= startIndex && index <= endIndex;
}
