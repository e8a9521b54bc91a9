import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useDownloadMedia } from '@/hooks/useItemActions';
import type { Item } from '@/types/item';

/** Takes the place of the compact controls when the media file is absent or cannot be played. */
export function MissingMediaNotice({ item, isUnplayable }: { item: Item; isUnplayable: boolean }): ReactElement {
  const { t } = useTranslation('item');
  const download = useDownloadMedia();
  const canDownload = item.sourceType === 'link' && !isUnplayable;
  return (
    <>
      <View role="status" style={styles.texts}>
        <AppText variant="captionStrong">{t(isUnplayable ? 'player.unplayable' : 'player.missing')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(canDownload ? 'player.downloadHint' : 'player.notesSafe')}
        </AppText>
      </View>
      {canDownload && (
        <IconButton
          icon="cloud-download-outline"
          color="primary"
          label={t('player.download')}
          onPress={() => download.mutate(item.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, paddingLeft: 10, paddingRight: 4 } });
