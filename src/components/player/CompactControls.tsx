import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { PressableView } from '@/components/ui/PressableView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';
import { formatTimestamp } from '@/lib/time';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { PlayButton } from './PlayButton';

export function CompactControls({
  pendingText,
  onExpand,
}: {
  pendingText: string | null;
  onExpand(): void;
}): ReactElement {
  const { t } = useTranslation('item');
  const { item } = useItemScreen();
  const playedSec = usePlaybackState((state) => Math.floor(state.positionMs / 1000));
  return (
    <>
      <PressableView aria-label={t('player.expand')} onPress={onExpand} style={styles.details}>
        <BaseText variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.time}>
          {pendingText ?? (
            <>
              <BaseText testID="player-position" variant="captionStrong">
                {formatTimestamp(playedSec * 1000)}
              </BaseText>
              {` / ${formatTimestamp(item.durationSec * 1000)}`}
            </>
          )}
        </BaseText>
        <View aria-hidden>
          <ProgressBar fraction={playedSec / Math.max(1, item.durationSec)} label={t('player.position')} />
        </View>
      </PressableView>
      {pendingText === null && <PlayButton />}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: 6,
  },
  time: { fontVariant: ['tabular-nums'] },
});
