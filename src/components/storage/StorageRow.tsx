import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useStorageUsage } from '@/hooks/useStorageUsage';
import { formatBytes } from '@/lib/formatBytes';

/** The row of Settings that shows the space used and opens Storage. */
export function StorageRow(): ReactElement {
  const { t, i18n } = useTranslation('library');
  const { usage } = useStorageUsage();
  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('storage.title')}
      value={usage ? formatBytes(usage.usedBytes, i18n.language) : undefined}
      onPress={() => router.push('/storage')}
    />
  );
}
