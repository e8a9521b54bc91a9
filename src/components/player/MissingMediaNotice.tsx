import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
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
        <BaseText variant="captionStrong">{t(isUnplayable ? 'player.unplayable' : 'player.missing')}</BaseText>
        <BaseText variant="caption" color="onSurfaceVariant">
          {t(canDownload ? 'player.downloadHint' : 'player.notesSafe')}
        </BaseText>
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
