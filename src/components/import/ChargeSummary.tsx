import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { ListRow } from '@/components/ui/ListRow';
import { UsageMeter } from '@/components/ui/UsageMeter';
import { useIsPro } from '@/hooks/useIsPro';
import { useIsOverLimit } from '@/hooks/useSubmitImport';
import { useUsage } from '@/hooks/useUsage';
import { getChargeMinutes } from '@/lib/time';
import type { ImportPreview } from '@/services/library/importer';
import { SPACING } from '@/theme';

export function ChargeSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('import');
  const { minutesUsed, minutesLimit, minutesLeft } = useUsage();
  const isPro = useIsPro();
  const isOverLimit = useIsOverLimit(preview);
  const count = getChargeMinutes(preview.durationSec);
  if (isPro) return <ListRow title={t('charge.length', { count })} value={t('charge.unlimited')} />;

  const remainder = t(isOverLimit ? 'charge.onlyLeft' : 'charge.left', { count: minutesLeft });
  return (
    <View style={styles.container}>
      <ListRow
        title={t(isOverLimit ? 'charge.needs' : 'charge.uses', { count })}
        color={isOverLimit ? 'error' : 'onSurface'}
        value={remainder}
      />
      <UsageMeter usedMinutes={minutesUsed} limitMinutes={minutesLimit} chargeMinutes={count} label={remainder} />
      {isOverLimit && (
        <BaseText variant="caption" color="onSurfaceVariant" style={styles.note}>
          {t(count > minutesLimit ? 'charge.overDailyLimit' : 'charge.overLimit', { limit: minutesLimit })}
        </BaseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.md }, note: { marginTop: 10 } });
