import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useItemScreen } from '@/hooks/useItemScreen';

import { ItemFailureCard } from './ItemFailureCard';
import { ProgressCard } from './ProgressCard';

/** With large text the card scrolls inside this share of the window, so that the tabs stay reachable. */
const MAX_WINDOW_HEIGHT_SHARE = 0.42;

/** The progress or the failure of an item that is not ready. */
export function ItemStatusCard(): ReactElement | null {
  const { item } = useItemScreen();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (item.status === 'ready' || isKeyboardVisible) return null;
  if (item.status !== 'failed') return <ProgressCard item={item} status={item.status} />;
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_WINDOW_HEIGHT_SHARE }}>
      <ItemFailureCard item={item} />
    </ScrollView>
  );
}
