import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCaption } from '@/components/library/ItemCaption';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { ThumbnailFrame } from '@/components/ui/ThumbnailFrame';
import type { StoredRecording } from '@/hooks/useStorageUsage';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { formatBytes } from '@/lib/formatBytes';
import { canRemoveMedia } from '@/services/library/itemRemoval';
import { SPACING } from '@/theme';

export function RecordingRow({ item, bytes, onRemove }: StoredRecording & { onRemove(): void }): ReactElement {
  const { t, i18n } = useTranslation('library');
  return (
    <Card style={styles.card}>
      <ThumbnailFrame uri={useThumbnailUri(item)} seed={item.id} width={60} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </AppText>
        <ItemCaption sourceType={item.sourceType} detail={formatBytes(bytes, i18n.language)} />
      </View>
      {canRemoveMedia(item) ? (
        <Button
          isCompact
          variant="text"
          label={t('storage.remove')}
          aria-label={t('storage.removeItem', { title: item.title })}
          onPress={onRemove}
          style={styles.button}
        />
      ) : (
        <StatusChip tone="neutral" label={t('storage.inUse')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 10, padding: 10 },
  texts: { flex: 1 },
  button: { paddingHorizontal: SPACING.xs },
});
