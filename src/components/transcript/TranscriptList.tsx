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
import { getMatchSegmentIndex } from '@/services/notes/transcriptSearch';
import { SPACING, useColors } from '@/theme';
import type { Segment } from '@/types/item';

import { SegmentRow } from './SegmentRow';
import { SegmentSkeleton } from './SegmentSkeleton';
import { ActiveSearchContext, type ActiveSearch } from './SegmentText';
import { useScrollToTarget, type ScrollTarget } from './useScrollToTarget';

// The list is memoized, so its props keep their identity while a search is typed.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };
const GROWING_FOOTER = <SegmentSkeleton lastLineWidth="60%" />;
const getSegmentKey = ({ id }: Segment): string => String(id);

interface TranscriptListProps {
  segments: Segment[];
  /** The segment at the playback position. */
  activeIndex: number;
  search: ActiveSearch | null;
  onEditSegment?(segment: Segment): void;
}

/** Follows the current match during a search, else the playback position, or the newest text before playback. */
export function TranscriptList({ segments, activeIndex, search, onEditSegment }: TranscriptListProps): ReactElement {
  const { t } = useTranslation('item');
  const colors = useColors();
  const { item, playback, viewStore } = useItemScreen();
  const isGrowing = item.status === 'transcribing' && !item.isTranscribingAgain;
  const isUnplayed = usePlaybackState((state) => state.positionMs === 0);
  const followedIndex = isGrowing && isUnplayed ? segments.length - 1 : activeIndex;
  const target: ScrollTarget = search
    ? {
        index: getMatchSegmentIndex(search.result, search.matchIndex),
        matchKey: `${search.matchIndex}:${search.result.matchLength}`,
      }
    : { index: followedIndex, matchKey: null };
  const { listRef, isFollowing, resumeFollowing, listProps } = useScrollToTarget(target, useCompactPlayerOnScroll());

  // The language is unknown until the first transcription is complete.
  const direction = getDirectionStyles(
    item.sourceLang === null ? isRightToLeftText(segments[0]?.text ?? '') : isRightToLeftLang(item.sourceLang),
  );

  const seekToSegment = useCallback(
    ({ startMs }: Segment) => {
      Keyboard.dismiss();
      playback.seekTo(startMs);
      if (viewStore.getState().transcriptQuery === '') resumeFollowing();
    },
    [playback, viewStore, resumeFollowing],
  );

  const timeLength = formatTimestamp(item.durationSec * 1000).length;
  const renderSegment = useCallback(
    ({ item: segment, index }: ListRenderItemInfo<Segment>) => (
      <SegmentRow
        segment={segment}
        segmentIndex={index}
        isActive={index === activeIndex}
        timeLength={timeLength}
        direction={direction}
        onPress={seekToSegment}
        onEdit={onEditSegment}
      />
    ),
    [activeIndex, timeLength, direction, seekToSegment, onEditSegment],
  );

  return (
    <Card style={styles.card}>
      <ActiveSearchContext value={search}>
        <FlashList
          ref={listRef}
          {...listProps}
          data={segments}
          renderItem={renderSegment}
          keyExtractor={getSegmentKey}
          maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListFooterComponent={isGrowing ? GROWING_FOOTER : null}
        />
      </ActiveSearchContext>
      {!isFollowing && !search && (
        <View style={styles.followBar}>
          <Button
            variant="inverse"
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
