import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { UsageMeter } from '@/components/ui/UsageMeter';
import { useProExpiry } from '@/hooks/useBilling';
import { useExternalPages } from '@/hooks/useExternalPages';
import { useIsPro } from '@/hooks/useIsPro';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useTimeUntil } from '@/hooks/useTimeUntil';
import { useUsage } from '@/hooks/useUsage';
import { SPACING } from '@/theme';

export function PlanCard(): ReactElement {
  return <Card style={styles.card}>{useIsPro() ? <ProPlan /> : <FreePlan />}</Card>;
}

function FreePlan(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const openPaywall = useOpenPaywall();
  const { minutesUsed, minutesLimit, resetsAt } = useUsage();
  const { hours, minutes } = useTimeUntil(resetsAt);
  const duration = t(hours > 0 ? 'plan.hoursAndMinutes' : 'plan.minutes', { hours, minutes });
  // After a change of time zone, the day that is running still ends at the previous zone's midnight.
  const isMidnight = startOfDay(resetsAt).getTime() === resetsAt;
  const time = new Date(resetsAt).toLocaleTimeString(i18n.language, { hour: 'numeric', minute: '2-digit' });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.figureRow}>
          <BaseText variant="figure">{`${Math.min(minutesUsed, minutesLimit)}/${minutesLimit}`}</BaseText>
          <BaseText color="onSurfaceVariant">{t('plan.minutesToday')}</BaseText>
        </View>
        <StatusChip tone="neutral" label={t('plan.free')} />
      </View>
      <UsageMeter usedMinutes={minutesUsed} limitMinutes={minutesLimit} label={t('plan.meter')} />
      <BaseText variant="caption" color="onSurfaceVariant">
        {isMidnight ? t('plan.resetsAtMidnight', { duration }) : t('plan.resetsAt', { time, duration })}
      </BaseText>
      <Button label={t('plan.upgrade')} style={styles.button} onPress={() => openPaywall({ kind: 'settings' })} />
    </>
  );
}

function ProPlan(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const { openSubscriptionManagement } = useExternalPages();
  const { minutesUsed } = useUsage();
  const expiresAt = useProExpiry();
  const dateOptions = { year: 'numeric', month: 'long', day: 'numeric' } as const;

  return (
    <>
      <View style={styles.row}>
        <AppLogo size={40} />
        <BaseText variant="title" style={styles.planName}>
          {t('plan.pro')}
        </BaseText>
        <StatusChip tone="success" icon="checkmark" label={t('plan.active')} />
      </View>
      <View>
        <BaseText>{t('plan.proUsage', { count: minutesUsed })}</BaseText>
        {expiresAt !== null && (
          <BaseText variant="caption" color="onSurfaceVariant">
            {t('plan.renewal', { date: new Date(expiresAt).toLocaleDateString(i18n.language, dateOptions) })}
          </BaseText>
        )}
      </View>
      <Button
        label={t('plan.manage')}
        variant="secondary"
        trailingIcon="open-outline"
        style={styles.button}
        onPress={openSubscriptionManagement}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figureRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  planName: { flex: 1 },
  button: { marginTop: SPACING.xs },
});
