import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface PressableViewProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows that it is pressed. */
export function PressableView({ style, ...pressableProps }: PressableViewProps): ReactElement {
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
