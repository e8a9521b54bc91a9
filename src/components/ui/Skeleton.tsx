import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, useColors } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 12 }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: RADIUS.chip, backgroundColor: colors.surfaceVariant }, pulseStyle]}
    />
  );
}
