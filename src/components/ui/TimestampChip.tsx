import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { formatTimestamp } from '@/lib/time';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { PressableView } from './PressableView';
import { StatusChip } from './StatusChip';

const CHIP_HEIGHT = 24;

interface TimestampChipProps {
  positionMs: number;
  onSeek(positionMs: number): void;
}

export function TimestampChip({ positionMs, onSeek }: TimestampChipProps): ReactElement {
  const { t } = useTranslation();
  const time = formatTimestamp(positionMs);
  const handlePress = (): void => {
    playHaptic('selection');
    onSeek(positionMs);
  };
  return (
    <PressableView aria-label={t('playFrom', { time })} onPress={handlePress} style={styles.target}>
      <StatusChip label={time} tone="primary" icon="play" />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full-size touch target that takes only the chip's height in the layout.
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
