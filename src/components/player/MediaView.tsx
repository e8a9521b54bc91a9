import { useVideoPlayer, VideoView } from 'expo-video';
import { useLayoutEffect, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { useItemScreen } from '@/hooks/useItemScreen';

/** Owns the native player. It stays mounted while the layout around it changes, so playback is not interrupted. */
export function MediaView({ uri, ref }: { uri: string; ref: Ref<VideoView> }): ReactElement {
  const { playback } = useItemScreen();
  const player = useVideoPlayer(uri);
  // A layout effect is cleaned up before the passive effect in which `useVideoPlayer` releases the player.
  useLayoutEffect(() => playback.attachPlayer(player), [playback, player]);

  return (
    <VideoView
      ref={ref}
      player={player}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface cannot be clipped to rounded corners.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
