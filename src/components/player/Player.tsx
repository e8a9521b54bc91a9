import type { VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useCardStyle } from '@/components/ui/Card';
import { useMediaUri } from '@/hooks/useItemActions';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { useMediaDownloadFraction } from '@/hooks/useMediaDownloadFraction';
import { MEDIA_COLORS, MOTION_DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { isProcessing, needsTranscript } from '@/types/item';

import { Artwork } from './Artwork';
import { CompactControls } from './CompactControls';
import { MediaView } from './MediaView';
import { MissingMediaNotice } from './MissingMediaNotice';
import { PlayerOverlay } from './PlayerOverlay';

const ASPECT_RATIO = 16 / 9;
/** On a phone of the usual proportions, this makes the full-size picture 16:9. */
const WINDOW_HEIGHT_SHARE = 0.233;
export const MAX_PLAYER_HEIGHT = 240;

/** The item's one player, as a full-size picture or a compact bar. */
export function Player(): ReactElement | null {
  const { t } = useTranslation('item');
  const { item, viewStore } = useItemScreen();
  const videoRef = useRef<VideoView>(null);
  const cardStyle = useCardStyle();
  const windowHeight = useWindowDimensions().height;
  const uri = useMediaUri(item);
  const downloadFraction = useMediaDownloadFraction(item.id);
  const isUnplayable = usePlaybackState((state) => state.status === 'error');
  const hasFrame = usePlaybackState((state) => state.status === 'ready' && (state.isPlaying || state.positionMs > 0));
  const isCompactChosen = useStore(viewStore, (state) => state.isPlayerCompact);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isFetching = item.sourceType === 'link' && isProcessing(item) && needsTranscript(item);
  const isPending = uri === null && (isFetching || downloadFraction !== null);
  const isUnavailable = isUnplayable || (uri === null && !isPending);
  const isCompact = isCompactChosen || isKeyboardVisible || isUnavailable;
  const hasVideo = Boolean(uri) && item.mimeType.startsWith('video/');
  const downloadText = downloadFraction
    ? t('player.downloading', { percent: Math.round(downloadFraction * 100) })
    : t('player.preparing');
  const pendingText = isPending ? downloadText : null;

  const fullHeight = Math.min(windowHeight * WINDOW_HEIGHT_SHARE, MAX_PLAYER_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(isCompact ? TOUCH_TARGET_SIZE : fullHeight, { duration: MOTION_DURATION_MS.short }),
  }));

  const expandPlayer = (): void => {
    Keyboard.dismiss();
    viewStore.setState({ isPlayerCompact: false });
  };
  const enterFullscreen = (): void => void videoRef.current?.enterFullscreen();

  if (isUnavailable && item.transcriptVersion === 0) return null;
  return (
    <View style={isCompact && [cardStyle, styles.compactCard]}>
      <Animated.View style={[styles.picture, isCompact && styles.compactPicture, heightStyle]}>
        {uri ? <MediaView key={uri} uri={uri} ref={videoRef} /> : null}
        {!(hasVideo && hasFrame) && <Artwork item={item} />}
        {isCompact ? (
          <Pressable accessible={false} tabIndex={-1} onPress={expandPlayer} style={StyleSheet.absoluteFill} />
        ) : (
          <PlayerOverlay pendingText={pendingText} onEnterFullscreen={hasVideo ? enterFullscreen : undefined} />
        )}
      </Animated.View>
      {isUnavailable && <MissingMediaNotice item={item} isUnplayable={isUnplayable} />}
      {isCompact && !isUnavailable && <CompactControls pendingText={pendingText} onExpand={expandPlayer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: MEDIA_COLORS.background },
  compactCard: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.xs },
  compactPicture: { width: TOUCH_TARGET_SIZE * ASPECT_RATIO, borderRadius: RADIUS.chip },
});
