import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/theme';

/** iOS draws a dashed border only on all four sides, so the divider shows the top edge of a clipped box. */
export function DashedDivider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.clip, style]}>
      <View style={[styles.box, { borderColor: colors.outlineVariant }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { height: 1, overflow: 'hidden' },
  box: { height: 4, borderWidth: 1, borderStyle: 'dashed' },
});
