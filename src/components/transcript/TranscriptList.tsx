import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getDirectionStyles } from '@/components/item/directionStyles';
import { useCompactPlayerOnScroll } from '@/components/player/useCompactPlayerOnScroll';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { isRightToLeftLang, isRightToLeftText } from '@/lib/textDirection';
import { formatTimestamp } from '@/lib/time';
import {
  getMatchSegmentIndex,
  listHighlights,
  type Highlight,
  type SearchResult,
} from '@/services/notes/transcriptSearch';
import { SPACING, useColors } from '@/theme';
import type { Segment } from '@/types/item';

import { SegmentRow } from './SegmentRow';
import { SegmentSkeleton } from './SegmentSkeleton';
import { useScrollToTarget } from './useScrollToTarget';

const NO_HIGHLIGHTS: Highlight[] = [];

interface TranscriptListProps {
  segments: Segment[];
  /** The segment at the playback position. */
  activeIndex: number;
  search: SearchResult | null;
  matchIndex: number | null;
  onEditSegment?(segment: Segment): void;
}

/** Follows the current match during a search, else the playback position, or the newest text before playback. */
export function TranscriptList({
  segments,
  activeIndex,
  search,
  matchIndex,
  onEditSegment,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation('item');
  const colors = useColors();
  const { item, playback } = useItemScreen();
  const isGrowing = item.status === 'transcribing' && !item.isTranscribingAgain;
  const isUnplayed = usePlaybackState((state) => state.positionMs === 0);
  const followedIndex = isGrowing && isUnplayed ? segments.length - 1 : activeIndex;
  const isOnMatch = search !== null && matchIndex !== null;
  const targetIndex = isOnMatch ? getMatchSegmentIndex(search, matchIndex) : followedIndex;
  const resetKey = isOnMatch ? `${matchIndex}:${search.matchLength}` : 'playback';
  const { listRef, isFollowing, resumeFollowing, listProps } = useScrollToTarget(
    targetIndex,
    resetKey,
    useCompactPlayerOnScroll(),
  );

  // The language is unknown until the first transcription is complete.
  const direction = getDirectionStyles(
    item.sourceLang === null ? isRightToLeftText(segments[0]?.text ?? '') : isRightToLeftLang(item.sourceLang),
  );

  const seekToSegment = useCallback(
    ({ startMs }: Segment) => {
      Keyboard.dismiss();
      playback.seekTo(startMs);
      if (!isOnMatch) resumeFollowing();
    },
    [playback, isOnMatch, resumeFollowing],
  );

  function renderSegment({ item: segment, index }: ListRenderItemInfo<Segment>): ReactElement {
    const highlights = search ? listHighlights(search, index) : [];
    return (
      <SegmentRow
        segment={segment}
        isActive={index === activeIndex}
        highlights={highlights.length > 0 ? highlights : NO_HIGHLIGHTS}
        currentHighlightIndex={highlights.findIndex((highlight) => highlight.matchIndex === matchIndex)}
        timeLength={formatTimestamp(item.durationSec * 1000).length}
        direction={direction}
        onPress={seekToSegment}
        onEdit={onEditSegment}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <FlashList
        ref={listRef}
        {...listProps}
        data={segments}
        renderItem={renderSegment}
        keyExtractor={({ id }) => String(id)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={isGrowing ? <SegmentSkeleton lastLineWidth="60%" /> : null}
      />
      {!isFollowing && !isOnMatch && (
        <View style={styles.followBar}>
          <Button
            variant="secondary"
            isCompact
            icon="locate-outline"
            label={t('transcript.follow', { time: formatTimestamp(segments[followedIndex]?.startMs ?? 0) })}
            onPress={resumeFollowing}
            style={{ boxShadow: `0 4px 12px ${colors.scrim}` }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { padding: 6, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  followBar: { position: 'absolute', left: SPACING.md, bottom: 14, maxWidth: '55%' },
});
