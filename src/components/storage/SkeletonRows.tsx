import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/theme';

const ROW_COUNT = 3;

/** Cards in the shape of items that are loading. `label` is read by screen readers. */
export function SkeletonRows({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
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
