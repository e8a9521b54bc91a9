import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIncomingShares } from '@/hooks/useImportSource';
import { useLibraryItems, useLibrarySearch, usePreloadTranscripts } from '@/hooks/useLibraryItems';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { AddButton } from './AddButton';
import { EmptyLibrary } from './EmptyLibrary';
import { ItemList } from './ItemList';
import { MinutesButton } from './MinutesButton';
import { SearchResultList } from './SearchResultList';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const items = useLibraryItems();
  const [query, setQuery] = useState('');
  const search = useLibrarySearch(items, query);
  const preloadTranscripts = usePreloadTranscripts();
  useIncomingShares();

  function renderContent(): ReactElement {
    if (search) return <SearchResultList search={search} onClear={() => setQuery('')} />;
    return items.length === 0 ? <EmptyLibrary /> : <ItemList items={items} />;
  }

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('title')}>
        <MinutesButton />
      </TabHeader>
      {(items.length > 0 || query !== '') && (
        <View style={styles.search}>
          <SearchField label={t('search.label')} value={query} onChangeText={setQuery} onFocus={preloadTranscripts} />
        </View>
      )}
      <View style={styles.content}>
        {renderContent()}
        {!search && <AddButton />}
      </View>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  content: { flex: 1 },
});
