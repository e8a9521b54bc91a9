import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from '@/theme';

interface UsageMeterProps {
  usedMinutes: number;
  limitMinutes: number;
  /** The minutes that an import would add. They take the accent colour, or the error colour past the limit. */
  chargeMinutes?: number;
  /** Read by screen readers. */
  label: string;
}

export function UsageMeter({ usedMinutes, limitMinutes, chargeMinutes = 0, label }: UsageMeterProps): ReactElement {
  const colors = useColors();
  const shownUsedMinutes = Math.min(usedMinutes, limitMinutes);
  const remainingMinutes = limitMinutes - shownUsedMinutes;
  const parts = [
    { minutes: shownUsedMinutes, color: chargeMinutes > 0 ? colors.onSurfaceVariant : colors.primary },
    {
      minutes: Math.min(chargeMinutes, remainingMinutes),
      color: chargeMinutes > remainingMinutes ? colors.error : colors.primary,
    },
    { minutes: remainingMinutes - chargeMinutes, color: 'transparent' },
  ];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limitMinutes}
      aria-valuenow={shownUsedMinutes}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {parts.map(
        ({ minutes, color }, index) =>
          minutes > 0 && <View key={index} style={[styles.part, { flex: minutes, backgroundColor: color }]} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  part: { borderRadius: 2 },
});
