import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useItemScreen, usePlaybackState } from '@/hooks/useItemScreen';

export function PlayButton({ tint }: { tint?: string }): ReactElement {
  const { t } = useTranslation('item');
  const { item, playback } = useItemScreen();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      size={22}
      tint={tint}
      onPress={() => playback.togglePlaying(item.durationSec * 1000)}
    />
  );
}
