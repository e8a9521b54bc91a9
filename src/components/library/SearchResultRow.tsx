import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { PressableView } from '@/components/ui/PressableView';
import { StatusChip } from '@/components/ui/StatusChip';
import { ThumbnailFrame } from '@/components/ui/ThumbnailFrame';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { formatDate } from '@/lib/formatDate';
import { findMatchRanges } from '@/lib/searchText';
import { formatTimestamp } from '@/lib/time';
import { createSnippet, type SearchResult } from '@/services/library/libraryEntries';
import { SPACING } from '@/theme';

import { ItemCaption } from './ItemCaption';

export const SearchResultRow = memo(function SearchResultRow({
  item,
  transcriptMatch,
  query,
}: SearchResult & { query: string }): ReactElement {
  const { i18n } = useTranslation();
  const thumbnailUri = useThumbnailUri(item);
  const isNarrow = useIsNarrowWindow();
  const moment = transcriptMatch && { startMs: transcriptMatch.startMs, query: query.trim() };
  return (
    <PressableView
      onPress={() => router.push({ pathname: '/item/[id]', params: { id: item.id, ...moment } })}
      style={[useCardStyle(), styles.card]}
    >
      <View style={styles.header}>
        <ThumbnailFrame uri={thumbnailUri} seed={item.id} width={64} />
        <View style={styles.fill}>
          <HighlightedText
            variant="bodyStrong"
            numberOfLines={2}
            text={item.title}
            ranges={findMatchRanges(item.title, query)}
          />
          <ItemCaption sourceType={item.sourceType} detail={formatDate(item.createdAt, i18n.language, 'fullDate')} />
        </View>
      </View>
      {transcriptMatch && (
        <>
          <DashedDivider />
          <View style={styles.snippet}>
            <View>
              <StatusChip tone="primary" icon="play" label={formatTimestamp(transcriptMatch.startMs)} />
            </View>
            <HighlightedText
              numberOfLines={isNarrow ? 5 : 3}
              style={styles.fill}
              {...createSnippet(transcriptMatch.excerpt, query)}
            />
          </View>
        </>
      )}
    </PressableView>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  snippet: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  fill: { flex: 1 },
});
