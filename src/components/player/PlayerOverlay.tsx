import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableView } from '@/components/ui/PressableView';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { PLAYBACK_RATES } from '@/stores/playback';
import { MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { OverlayText } from './OverlayText';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

interface PlayerOverlayProps {
  /** Replaces the controls while the media is on its way. */
  pendingText: string | null;
  onEnterFullscreen?(): void;
}

/** The controls on top of the full-size picture. */
export function PlayerOverlay({ pendingText, onEnterFullscreen }: PlayerOverlayProps): ReactElement {
  const { t } = useTranslation('item');
  const { item, playback, viewStore } = useItemScreen();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => playback.togglePlaying(item.durationSec * 1000)}
        style={styles.picture}
      />
      <View style={styles.corner}>
        {onEnterFullscreen && (
          <CornerButton icon="scan-outline" label={t('player.fullscreen')} onPress={onEnterFullscreen} />
        )}
        <CornerButton
          icon="chevron-up"
          label={t('player.shrink')}
          onPress={() => viewStore.setState({ isPlayerCompact: true })}
        />
      </View>
      <LinearGradient
        colors={['transparent', MEDIA_COLORS.overlay, MEDIA_COLORS.overlay]}
        locations={[0, 0.6, 1]}
        style={styles.bar}
      >
        {pendingText === null ? (
          <>
            <PlayButton tint={MEDIA_COLORS.foreground} />
            <Scrubber />
            <RateButton />
          </>
        ) : (
          <View role="status" style={styles.pending}>
            <Icon name="cloud-download-outline" size={18} tint={MEDIA_COLORS.foreground} />
            <OverlayText>{pendingText}</OverlayText>
          </View>
        )}
      </LinearGradient>
    </View>
  );
}

function RateButton(): ReactElement {
  const { t, i18n } = useTranslation('item');
  const { playback } = useItemScreen();
  const rate = usePlaybackState((state) => state.rate);
  const nextRate = PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
  const rateText = `${rate.toLocaleString(i18n.language)}×`;
  return (
    <PressableView
      aria-label={t('player.speed', { rate: rateText })}
      onPress={() => playback.setRate(nextRate)}
      style={[styles.target, styles.rate]}
    >
      <OverlayText>{rateText}</OverlayText>
    </PressableView>
  );
}

function CornerButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactElement {
  return (
    <PressableView aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.badge}>
        <Icon name={icon} size={16} tint={MEDIA_COLORS.foreground} />
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  corner: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
  target: { minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  rate: { width: 52 },
  badge: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: MEDIA_COLORS.overlay, opacity: 0.75 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.lg },
  pending: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
