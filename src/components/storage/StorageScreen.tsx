import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useStorageUsage, type StoredRecording } from '@/hooks/useStorageUsage';
import { SCREEN_MARGIN } from '@/theme';

import { RecordingRow } from './RecordingRow';
import { RemoveMediaSheet } from './RemoveMediaSheet';
import { SkeletonRows } from './SkeletonRows';
import { StorageSummary } from './StorageSummary';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('library');
  const { usage, failure, reload } = useStorageUsage();
  const [selectedRecording, setSelectedRecording] = useState<StoredRecording | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('storage.title')} />
      {usage ? (
        <FlashList
          data={usage.recordings}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: recording }) => (
            <RecordingRow {...recording} onRemove={() => setSelectedRecording(recording)} />
          )}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <>
              <StorageSummary usage={usage} />
              {usage.recordings.length > 0 && <SectionHeading>{t('storage.listTitle')}</SectionHeading>}
            </>
          }
          ListEmptyComponent={
            <EmptyState icon="file-tray-outline" title={t('storage.emptyTitle')} message={t('storage.emptyMessage')} />
          }
        />
      ) : (
        <View style={styles.content}>
          {failure ? <ErrorCard failure={failure} onRetry={reload} /> : <SkeletonRows label={t('storage.loading')} />}
        </View>
      )}
      {selectedRecording && <RemoveMediaSheet {...selectedRecording} onClose={() => setSelectedRecording(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN } });
