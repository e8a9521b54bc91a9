import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { Skeleton } from '@/components/ui/Skeleton';
import { TapeStrip } from '@/components/ui/TapeStrip';
import { SPACING } from '@/theme';

const LAST_LINE_WIDTHS = ['70%', '45%', '85%'] as const;

export function SummarySkeleton(): ReactElement {
  const { t } = useTranslation('item');
  return (
    <Card role="status" style={styles.card}>
      <TapeStrip />
      <BaseText variant="heading" color="onSurfaceVariant">
        {t('summary.writing')}
      </BaseText>
      <Skeleton />
      <Skeleton width="60%" />
      <DashedDivider />
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.keyPoint}>
          <Skeleton width={56} height={24} />
          <View style={styles.lines}>
            <Skeleton />
            <Skeleton width={width} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.sm, paddingTop: SPACING.xl },
  keyPoint: { flexDirection: 'row', gap: 10 },
  lines: { flex: 1, gap: SPACING.sm },
});
