import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingItemDeletionCount } from '@/hooks/useLibraryItems';
import { SPACING } from '@/theme';

export function LibraryNotices(): ReactElement | null {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const pendingCount = usePendingItemDeletionCount();
  if (isOnline && pendingCount === 0) return null;
  return (
    <View style={styles.notices}>
      {!isOnline && <NoticeCard tone="warning" icon="cloud-offline-outline" message={t('offline')} />}
      {pendingCount > 0 && (
        <NoticeCard tone="neutral" icon="trash-outline" message={t('deletion.pending', { count: pendingCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingTop: SPACING.sm } });
