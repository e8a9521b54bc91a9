import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, type ColorRole } from '@/theme';

/** Keeps content above the home indicator, unless the keyboard covers it. `color` continues a bar to the edge. */
export function BottomInset({ color }: { color?: ColorRole }): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return <View style={{ height: isKeyboardVisible ? 0 : bottom, backgroundColor: color && colors[color] }} />;
}
