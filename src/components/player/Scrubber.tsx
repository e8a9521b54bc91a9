import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { formatTimestamp } from '@/lib/time';
import { MEDIA_COLORS, TOUCH_TARGET_SIZE } from '@/theme';

import { OverlayText } from './OverlayText';

const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The position, a slider and the duration. While the slider is dragged, the position shows its target. */
export function Scrubber(): ReactElement {
  const { t } = useTranslation('item');
  const { item, playback } = useItemScreen();
  const playedSec = usePlaybackState((state) => Math.floor(state.positionMs / 1000));
  const [drag, setDrag] = useState<{ startSec: number; targetSec: number } | null>(null);
  const position = formatTimestamp((drag?.targetSec ?? playedSec) * 1000);
  const duration = formatTimestamp(item.durationSec * 1000);

  const finishDrag = (targetSec: number): void => {
    playback.seekTo(targetSec * 1000);
    setDrag(null);
  };
  const stepPosition = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const stepSec = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC;
    playback.seekTo(Math.min(playedSec + stepSec, item.durationSec) * 1000);
  };

  return (
    <>
      <OverlayText testID="player-position">{position}</OverlayText>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={item.durationSec}
        aria-valuenow={playedSec}
        aria-valuetext={t('player.positionOf', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            maximumValue={item.durationSec}
            value={drag?.startSec ?? playedSec}
            onSlidingStart={() => setDrag({ startSec: playedSec, targetSec: playedSec })}
            onValueChange={(targetSec) => setDrag((current) => current && { ...current, targetSec })}
            onSlidingComplete={finishDrag}
            minimumTrackTintColor={MEDIA_COLORS.foreground}
            maximumTrackTintColor={MEDIA_COLORS.track}
            thumbTintColor={MEDIA_COLORS.foreground}
            thumbSize={14}
            style={styles.slider}
          />
        </View>
      </View>
      <OverlayText>{duration}</OverlayText>
    </>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, marginHorizontal: 6 }, slider: { height: TOUCH_TARGET_SIZE } });
