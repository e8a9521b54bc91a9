import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCaption } from '@/components/library/ItemCaption';
import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { ThumbnailFrame } from '@/components/ui/ThumbnailFrame';
import type { StoredRecording } from '@/hooks/useStorageUsage';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { formatBytes } from '@/lib/formatBytes';
import { canRemoveMedia } from '@/services/library/itemRemoval';

export function RecordingRow({ item, bytes, onRemove }: StoredRecording & { onRemove(): void }): ReactElement {
  const { t, i18n } = useTranslation('library');
  const isRemovable = canRemoveMedia(item);
  return (
    <Card style={styles.card}>
      <ThumbnailFrame uri={useThumbnailUri(item)} seed={item.id} width={60} />
      <View style={styles.texts}>
        <BaseText variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </BaseText>
        <ItemCaption sourceType={item.sourceType} detail={formatBytes(bytes, i18n.language)} />
        {!isRemovable && (
          <View style={styles.status}>
            <StatusChip tone="neutral" label={t('storage.inUse')} />
          </View>
        )}
      </View>
      {isRemovable && (
        <IconButton
          icon="trash-outline"
          size={22}
          color="primary"
          label={t('storage.removeItem', { title: item.title })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 10, padding: 10 },
  texts: { flex: 1 },
  status: { flexDirection: 'row', marginTop: 4 },
});
