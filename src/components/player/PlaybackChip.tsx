import { useRouter, useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { TimestampChip } from '@/components/ui/TimestampChip';
import { useItemScreen } from '@/hooks/useItemScreen';

/** A timestamp that plays the item from that moment. Without playable media it shows the transcript there. */
export function PlaybackChip({ positionMs }: { positionMs: number }): ReactElement {
  const { item, playback, viewStore } = useItemScreen();
  const router = useRouter();
  const isChatOpen = useSegments().at(-1) === 'chat';

  const playFromChip = (): void => {
    playback.playFrom(positionMs);
    const { status } = playback.store.getState();
    if (status === 'ready' || status === 'loading') return;
    viewStore.setState({ chosenTab: 'transcript' });
    if (isChatOpen) router.dismissTo(`/item/${item.id}`);
  };

  return <TimestampChip positionMs={positionMs} onSeek={playFromChip} />;
}
