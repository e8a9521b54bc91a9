import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { PhotoSelection } from '@/hooks/usePhotoPicker';
import { SCREEN_MARGIN, SPACING } from '@/theme';

/** Shows the download of the selected video, or its failure. */
export function CloudDownloadCard({ selection }: { selection: PhotoSelection }): ReactElement | null {
  const { t } = useTranslation(['import', 'common']);
  const { video, isDownloading, failure, select, dismiss } = selection;
  if (!video || (!isDownloading && !failure)) return null;
  return (
    <View style={styles.container}>
      {failure ? (
        <ErrorCard failure={failure} onRetry={() => select(video)} />
      ) : (
        <NoticeCard
          tone="primary"
          icon="cloud-download-outline"
          title={t('photos.downloadingTitle')}
          message={t('photos.downloadingMessage')}
        >
          <Button isCompact variant="secondary" label={t('common:cancel')} onPress={dismiss} />
        </NoticeCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md } });
