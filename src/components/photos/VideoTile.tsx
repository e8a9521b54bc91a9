import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { PressableView } from '@/components/ui/PressableView';
import { formatTimestamp } from '@/lib/time';
import { MEDIA_COLORS, RADIUS, SPACING, useColors } from '@/theme';
import type { PhotoVideo } from '@/types/adapters/media';

export const COLUMN_COUNT = 3;
export const TILE_PADDING = 3;
const SKELETON_TILE_COUNT = 9;

interface VideoTileProps {
  video: PhotoVideo;
  isOpening: boolean;
  onPress(): void;
}

export function VideoTile({ video, isOpening, onPress }: VideoTileProps): ReactElement {
  const { t } = useTranslation('import');
  const duration = formatTimestamp(video.durationMs);
  return (
    <PressableView
      aria-label={t('photos.video', { name: video.name, duration })}
      aria-busy={isOpening}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <Image
          accessibilityLabel=""
          source={{ uri: video.thumbnailUri }}
          recyclingKey={video.id}
          style={StyleSheet.absoluteFill}
        />
        <BaseText variant="label" maxFontSizeMultiplier={1.3} style={styles.duration}>
          {duration}
        </BaseText>
        {isOpening && (
          <ActivityIndicator
            aria-hidden
            color={MEDIA_COLORS.foreground}
            style={[StyleSheet.absoluteFill, styles.busy]}
          />
        )}
      </View>
    </PressableView>
  );
}

export function VideoGridSkeleton({ label, style }: { label: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.skeleton, style]}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, styles.skeletonTile]}>
          <View style={[styles.picture, { backgroundColor: colors.surfaceVariant }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING },
  picture: { aspectRatio: 1, borderRadius: RADIUS.chip, overflow: 'hidden', backgroundColor: MEDIA_COLORS.background },
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: 4,
    overflow: 'hidden',
    color: MEDIA_COLORS.foreground,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  busy: { backgroundColor: MEDIA_COLORS.overlay },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonTile: { width: `${Math.floor(100 / COLUMN_COUNT)}%` },
});
