import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TabEmptyState } from '@/components/item/TabEmptyState';
import { TabScrollView } from '@/components/item/TabScrollView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { useTranscript, useTranscriptSearch } from '@/hooks/useTranscript';
import { findFloorIndex } from '@/lib/binarySearch';
import { findFirstMatchIndex } from '@/services/notes/transcriptSearch';
import { SCREEN_MARGIN, SPACING } from '@/theme';
import { needsTranscript, type Segment } from '@/types/item';

import { SegmentSheet } from './SegmentSheet';
import { SegmentSkeleton } from './SegmentSkeleton';
import { TranscriptList } from './TranscriptList';
import { TranscriptSearchField } from './TranscriptSearchField';

/** A player can land slightly before the time that it was asked to seek to. */
const SEEK_TOLERANCE_MS = 50;

export function TranscriptTab(): ReactElement {
  const { t } = useTranslation('item');
  const { item } = useItemScreen();
  const segments = useTranscript(item.id);
  if (segments && segments.length > 0) return <TranscriptContent segments={segments} />;

  const emptyKey = item.failure?.code === 'no_speech' ? 'noSpeech' : 'empty';
  return (
    <TabScrollView>
      {segments && item.status === 'failed' ? (
        <TabEmptyState
          icon={emptyKey === 'noSpeech' ? 'volume-mute-outline' : 'document-text-outline'}
          title={t(`transcript.${emptyKey}.title`)}
          message={t(`transcript.${emptyKey}.message`)}
        />
      ) : (
        <Card role="status" aria-label={t('transcript.loading')} style={styles.skeleton}>
          <SegmentSkeleton lastLineWidth="70%" />
          <SegmentSkeleton lastLineWidth="40%" />
          <SegmentSkeleton lastLineWidth="85%" />
        </Card>
      )}
    </TabScrollView>
  );
}

function TranscriptContent({ segments }: { segments: Segment[] }): ReactElement {
  const { t } = useTranslation('item');
  const { item, viewStore } = useItemScreen();
  const query = useStore(viewStore, (state) => state.transcriptQuery);
  const startTimesMs = useMemo(() => segments.map(({ startMs }) => startMs), [segments]);
  const activeIndex = usePlaybackState(({ positionMs }) =>
    Math.max(0, findFloorIndex(startTimesMs, positionMs + SEEK_TOLERANCE_MS)),
  );
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const search = useTranscriptSearch(segments, query, wasSearchFocused);
  // A search starts at the segment that was playing when it was typed, and moves from there by `stepCount` matches.
  const [cursor, setCursor] = useState({ segmentIndex: activeIndex, stepCount: 0 });
  const [editedSegment, setEditedSegment] = useState<Segment | null>(null);

  const matchCount = search?.matchOffsets.length ?? 0;
  const unwrappedIndex = search ? findFirstMatchIndex(search, cursor.segmentIndex) + cursor.stepCount : 0;
  const matchIndex = matchCount === 0 ? null : ((unwrappedIndex % matchCount) + matchCount) % matchCount;
  const activeSearch = useMemo(
    () => (search && matchIndex !== null ? { result: search, matchIndex } : null),
    [search, matchIndex],
  );
  const canEdit = !needsTranscript(item);

  // The tab changes by itself when the summary arrives, unless the user is working in the transcript.
  const keepTabOpen = (): void => viewStore.setState({ chosenTab: 'transcript' });

  function changeQuery(nextQuery: string): void {
    keepTabOpen();
    setCursor({ segmentIndex: activeIndex, stepCount: 0 });
    viewStore.setState({ transcriptQuery: nextQuery });
  }

  return (
    <View onTouchStart={keepTabOpen} style={styles.content}>
      <View style={styles.toolbar}>
        <View style={styles.field}>
          <TranscriptSearchField
            query={query}
            matchIndex={matchIndex}
            matchCount={matchCount}
            onFocus={() => setWasSearchFocused(true)}
            onChangeQuery={changeQuery}
            onStep={(step) => setCursor({ ...cursor, stepCount: cursor.stepCount + step })}
          />
        </View>
        {canEdit && query === '' && (
          <IconButton
            icon="create-outline"
            label={t('transcript.editCurrent')}
            onPress={() => setEditedSegment(segments[activeIndex] ?? null)}
          />
        )}
      </View>
      <TranscriptList
        segments={segments}
        activeIndex={activeIndex}
        search={activeSearch}
        onEditSegment={canEdit ? setEditedSegment : undefined}
      />
      {editedSegment && (
        <SegmentSheet itemId={item.id} segment={editedSegment} onClose={() => setEditedSegment(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  field: { flex: 1 },
  skeleton: { padding: 6 },
});
