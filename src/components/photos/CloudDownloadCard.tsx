import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PhotoSelection } from '@/hooks/usePhotoPicker';
import { SCREEN_MARGIN, SPACING } from '@/theme';

/** Shows the download of the selected video, or its failure. */
export function CloudDownloadCard({ selection }: { selection: PhotoSelection }): ReactElement | null {
  const { t } = useTranslation(['import', 'common']);
  const { video, downloadFraction, failure, select, cancel } = selection;
  if (!video || (downloadFraction === null && !failure)) return null;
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
          <ProgressBar fraction={downloadFraction ?? 0} label={t('photos.downloadingTitle')} />
          <Button isCompact variant="secondary" label={t('common:cancel')} onPress={cancel} />
        </NoticeCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md } });
