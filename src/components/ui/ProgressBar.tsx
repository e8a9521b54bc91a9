import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS, useColors } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS.long }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
