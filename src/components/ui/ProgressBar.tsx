import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS, useColors } from '@/theme';

const SWEEP_DURATION_MS = 1100;
const SWEEP_WIDTH_PERCENT = 30;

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

/** For a step that reports no fraction. */
export function IndeterminateProgressBar({ label }: Pick<ProgressBarProps, 'label'>): ReactElement {
  const colors = useColors();
  const offsetPercent = useSharedValue(0);
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100 - SWEEP_WIDTH_PERCENT, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offsetPercent]);
  const sweepStyle = useAnimatedStyle(() => ({ left: `${offsetPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.fill, styles.sweep, { backgroundColor: colors.primary }, sweepStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  sweep: { width: `${SWEEP_WIDTH_PERCENT}%` },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
