import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme';

/** A strip of tape across the top edge of its parent. */
export function TapeStrip(): ReactElement {
  return <View style={[styles.tape, { backgroundColor: useColors().tape }]} />;
}

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    width: 82,
    height: 22,
    transform: [{ rotate: '-3deg' }],
    pointerEvents: 'none',
  },
});
