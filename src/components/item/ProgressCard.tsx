import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { IndeterminateProgressBar, ProgressBar } from '@/components/ui/ProgressBar';
import { useItemProgress } from '@/hooks/useItemProgress';
import { SPACING } from '@/theme';
import type { Item, ItemStatus } from '@/types/item';

interface ProgressCardProps {
  item: Item;
  status: Exclude<ItemStatus, 'ready' | 'failed'>;
}

export function ProgressCard({ item, status }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('item');
  const progress = useItemProgress(item.id);
  const step = t(`progress.${status}.title`);
  const remainingSec = progress?.remainingSec ?? null;

  function getDetail(): string {
    if (remainingSec === null) return t(`progress.${status}.detail`);
    return remainingSec < 60
      ? t('progress.underMinuteLeft')
      : t('progress.minutesLeft', { count: Math.round(remainingSec / 60) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <BaseText variant="bodyStrong" style={styles.title}>
          {progress ? t('progress.withPercent', { step, percent: Math.floor(progress.fraction * 100) }) : step}
        </BaseText>
        <BaseText variant="caption" color="onSurfaceVariant">
          {getDetail()}
        </BaseText>
      </View>
      {progress ? <ProgressBar fraction={progress.fraction} label={step} /> : <IndeterminateProgressBar label={step} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { fontVariant: ['tabular-nums'] },
});
