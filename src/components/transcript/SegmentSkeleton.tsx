import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/theme';

export function SegmentSkeleton({ lastLineWidth }: { lastLineWidth: DimensionValue }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={35} />
      <View style={styles.lines}>
        <Skeleton />
        <Skeleton width={lastLineWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 10, paddingVertical: SPACING.lg },
  lines: { flex: 1, gap: SPACING.md },
});
