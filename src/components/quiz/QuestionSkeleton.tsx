import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { TapeStrip } from '@/components/ui/TapeStrip';
import { SPACING } from '@/theme';

const OPTION_WIDTHS = ['55%', '40%', '65%', '45%'] as const;

export function QuestionSkeleton({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('quiz');
  return (
    <>
      <Card role="status" style={styles.prompt}>
        <TapeStrip />
        <BaseText variant="heading" color="onSurfaceVariant">
          {t('setup.writing', { total: count })}
        </BaseText>
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </Card>
      {OPTION_WIDTHS.map((width) => (
        <Card key={width} style={styles.option}>
          <Skeleton width={28} height={28} />
          <Skeleton width={width} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, marginTop: SPACING.sm, paddingVertical: SPACING.xl },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
