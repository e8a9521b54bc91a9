import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';
import { usePhotoSelection, usePhotoVideos } from '@/hooks/usePhotoPicker';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { CloudDownloadCard } from './CloudDownloadCard';
import { COLUMN_COUNT, TILE_PADDING, VideoGridSkeleton, VideoTile } from './VideoTile';

export function PhotoPickerScreen(): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const goBack = useGoBack();
  const { access, videos, failure, reload, loadMore, selectMore, openSettings } = usePhotoVideos();
  const selection = usePhotoSelection();

  function renderContent(): ReactElement {
    if (failure) {
      return (
        <View style={styles.message}>
          <ErrorCard failure={failure} onRetry={reload} />
        </View>
      );
    }
    if (access === 'denied') {
      return (
        <ScrollView contentContainerStyle={[styles.message, styles.centered]}>
          <EmptyState icon="lock-closed-outline" title={t('photos.deniedTitle')} message={t('photos.deniedMessage')}>
            <Button label={t('common:openSettings')} onPress={openSettings} />
            <Button variant="text" label={t('photos.back')} onPress={goBack} />
          </EmptyState>
        </ScrollView>
      );
    }
    if (videos === null) return <VideoGridSkeleton label={t('photos.loading')} style={styles.grid} />;
    if (videos.length === 0) {
      return (
        <ScrollView contentContainerStyle={[styles.message, styles.centered]}>
          <EmptyState icon="videocam-outline" title={t('photos.emptyTitle')} message={t('photos.emptyMessage')}>
            <Button variant="text" label={t('photos.back')} onPress={goBack} />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <FlashList
        data={videos}
        numColumns={COLUMN_COUNT}
        keyExtractor={(video) => video.id}
        renderItem={({ item: video }) => (
          <VideoTile
            video={video}
            isOpening={selection.isPending && selection.video?.id === video.id}
            onPress={() => selection.select(video)}
          />
        )}
        onEndReached={loadMore}
        contentContainerStyle={styles.grid}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('photos.title')} />
      {access === 'limited' && (
        <View style={[styles.message, styles.notice]}>
          <NoticeCard tone="warning" icon="eye-outline" message={t('photos.limited')}>
            <Button isCompact variant="secondary" label={t('photos.selectMore')} onPress={selectMore} />
          </NoticeCard>
        </View>
      )}
      <View style={styles.content}>{renderContent()}</View>
      <CloudDownloadCard selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  message: { paddingHorizontal: SCREEN_MARGIN },
  centered: { flexGrow: 1, justifyContent: 'center' },
  grid: { paddingHorizontal: SCREEN_MARGIN - TILE_PADDING, paddingBottom: SCREEN_MARGIN },
  notice: { paddingBottom: SPACING.sm },
});
