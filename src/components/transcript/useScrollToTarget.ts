import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Segment } from '@/types/item';

/** The target rests at this share of the list's height, below a line of context. */
const TARGET_VIEW_POSITION = 0.25;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export interface ScrollTarget {
  index: number;
  /** Identifies a search match, or is null for playback. A new value resumes following. */
  matchKey: string | null;
}

interface ScrollToTarget {
  listRef: RefObject<FlashListRef<Segment> | null>;
  /** False from the moment the user scrolls until `resumeFollowing` or a new `matchKey`. */
  isFollowing: boolean;
  resumeFollowing(): void;
  listProps: { onLoad(): void; onScrollBeginDrag(): void; onScroll: ScrollHandler };
}

/** Keeps the target row in view, until the user scrolls away. A new target leaves `listProps` unchanged. */
export function useScrollToTarget(target: ScrollTarget, onUserScroll: ScrollHandler): ScrollToTarget {
  // A distant target renders a screen of new rows, so the keystroke that caused it is shown first.
  const targetIndex = useDeferredValue(target.index);
  const matchKey = useDeferredValue(target.matchKey);
  const listRef = useRef<FlashListRef<Segment>>(null);
  const pendingScrollCount = useRef(0);
  const hasUncheckedScroll = useRef(false);
  /** The row that the list was last scrolled to, or null while it does not follow. */
  const followedIndex = useRef<number | null>(null);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const [previousMatchKey, setPreviousMatchKey] = useState(matchKey);
  if (matchKey !== previousMatchKey) {
    setPreviousMatchKey(matchKey);
    setIsFollowing(true);
  }
  const isMatch = matchKey !== null;
  const resumeFollowing = useCallback(() => setIsFollowing(true), []);

  useEffect(() => {
    const list = listRef.current;
    followedIndex.current = isFollowing ? targetIndex : null;
    if (!list || !isLoaded || !isFollowing || targetIndex < 0) return;
    // The text holds still while a search is typed, unless the match is out of view.
    if (isMatch && isRowClearOfEdges(list, targetIndex)) return;
    const animated = !isMatch && !isMotionReduced && isRowVisible(list, targetIndex);
    pendingScrollCount.current++;
    hasUncheckedScroll.current = false;
    void list.scrollToIndex({ index: targetIndex, animated, viewPosition: TARGET_VIEW_POSITION }).finally(() => {
      pendingScrollCount.current--;
      // The promise settles up to 300 ms after the list has moved, and the user can scroll away in that time.
      const isLatestScroll = pendingScrollCount.current === 0 && followedIndex.current === targetIndex;
      if (isLatestScroll && hasUncheckedScroll.current && !isRowVisible(list, targetIndex)) setIsFollowing(false);
    });
  }, [targetIndex, isMatch, isLoaded, isFollowing, isMotionReduced]);

  const onLoad = useCallback(() => setIsLoaded(true), []);
  const onScrollBeginDrag = useCallback(() => setIsFollowing(false), []);
  const onScroll = useCallback<ScrollHandler>(
    (event) => {
      const list = listRef.current;
      hasUncheckedScroll.current = pendingScrollCount.current > 0;
      if (!list || !isLoaded || hasUncheckedScroll.current) return;
      // A screen reader, a mouse wheel and a tap on the status bar all scroll without a drag.
      if (followedIndex.current !== null && isRowVisible(list, followedIndex.current)) return;
      setIsFollowing(false);
      onUserScroll(event);
    },
    [isLoaded, onUserScroll],
  );

  return { listRef, isFollowing, resumeFollowing, listProps: { onLoad, onScrollBeginDrag, onScroll } };
}

function isRowVisible(list: FlashListRef<Segment>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= startIndex && index <= endIndex;
}

/** The first and last visible rows can be clipped, and the floating button can cover the one before the last. */
function isRowClearOfEdges(list: FlashListRef<Segment>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index > startIndex && index < endIndex - 1;
}
