import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/theme';

interface SkeletonRowsProps {
  /** Read by screen readers. */
  label: string;
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Cards in the shape of items that are loading. */
export function SkeletonRows({ label, rowCount = 3, style }: SkeletonRowsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={88} height={66} />
          <View style={styles.lines}>
            <Skeleton width="85%" height={14} />
            <Skeleton width="50%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: 10 },
});
