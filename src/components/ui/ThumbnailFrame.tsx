import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimestamp } from '@/lib/time';
import { MEDIA_COLORS, SPACING, useColors } from '@/theme';

import { BaseText } from './BaseText';
import { WaveformArtwork } from './WaveformArtwork';

const ASPECT_RATIO = 4 / 3;

interface ThumbnailFrameProps {
  uri: string | null;
  /** Selects the artwork that replaces a missing thumbnail. */
  seed: string;
  durationSec?: number;
  width?: number;
  tiltDegrees?: number;
}

/** A thumbnail as a photo print, with its duration. */
export function ThumbnailFrame({
  uri,
  seed,
  durationSec,
  width = 100,
  tiltDegrees = -1.5,
}: ThumbnailFrameProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.print,
        { width, height: width / ASPECT_RATIO, boxShadow: `0 1px 4px ${colors.shadow}, 0 0 1px ${colors.scrim}` },
        { transform: [{ rotate: `${tiltDegrees}deg` }] },
      ]}
    >
      <View style={styles.picture}>
        {uri ? (
          <Image accessibilityLabel="" source={{ uri }} recyclingKey={uri} style={styles.image} />
        ) : (
          <WaveformArtwork seed={seed} />
        )}
      </View>
      {durationSec !== undefined && (
        <BaseText variant="label" maxFontSizeMultiplier={1.3} style={styles.duration}>
          {formatTimestamp(durationSec * 1000)}
        </BaseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { padding: SPACING.xs, borderRadius: 5, backgroundColor: MEDIA_COLORS.printBorder },
  picture: { flex: 1, borderRadius: 2, overflow: 'hidden', backgroundColor: MEDIA_COLORS.background },
  image: { flex: 1 },
  duration: {
    position: 'absolute',
    right: 7,
    bottom: 7,
    paddingHorizontal: SPACING.xs,
    borderRadius: 4,
    overflow: 'hidden',
    color: MEDIA_COLORS.foreground,
    backgroundColor: MEDIA_COLORS.overlay,
  },
});
