import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LibrarySearch } from '@/hooks/useLibraryItems';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { SearchResultRow } from './SearchResultRow';

export function SearchResultList({ search, onClear }: { search: LibrarySearch; onClear(): void }): ReactElement {
  const { t } = useTranslation('library');
  const { results } = search;
  return (
    <FlashList
      data={results}
      renderItem={({ item: result }) => <SearchResultRow {...result} query={search.query} />}
      keyExtractor={({ item }) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        results.length > 0 ? (
          <BaseText role="status" variant="captionStrong" color="onSurfaceVariant" style={styles.count}>
            {t('search.count', { count: results.length })}
          </BaseText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage', { query: search.query.trim() })}
        >
          <Button variant="text" label={t('search.clear')} onPress={onClear} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  count: { paddingVertical: SPACING.md },
});
