import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card, useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableView } from '@/components/ui/PressableView';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { playHaptic } from '@/lib/haptics';
import { getMonthlyPrice, getSavingPercent } from '@/services/account/planPricing';
import { SPACING, useColors } from '@/theme';
import type { Plan, PlanId } from '@/types/adapters/account';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps): ReactElement {
  const { t, i18n } = useTranslation('paywall');
  const colors = useColors();
  const cardStyle = useCardStyle();
  const selectedStyle = { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` };

  const formatMonthlyPrice = (plan: Plan): string =>
    getMonthlyPrice(plan).toLocaleString(i18n.language, { style: 'currency', currency: plan.currencyCode });

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.list}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <PressableView
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playHaptic('selection');
              onSelect(plan.id);
            }}
            style={[cardStyle, styles.plan, isSelected && selectedStyle]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            />
            <View style={styles.texts}>
              <View style={styles.nameRow}>
                <BaseText variant="bodyStrong">{t(`plans.${plan.id}.name`)}</BaseText>
                {savingPercent > 0 && <StatusChip tone="success" label={t('plans.saving', { savingPercent })} />}
              </View>
              <BaseText variant="caption" color="onSurfaceVariant">
                {t(`plans.${plan.id}.description`, { monthlyPrice: formatMonthlyPrice(plan) })}
              </BaseText>
            </View>
            <View style={styles.price}>
              <BaseText variant="title" align="right">
                {plan.displayPrice}
              </BaseText>
              <BaseText variant="caption" color="onSurfaceVariant" align="right">
                {t(`plans.${plan.id}.period`)}
              </BaseText>
            </View>
          </PressableView>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation('paywall');
  const placeholder = (
    <Card style={styles.plan}>
      <Skeleton width={24} height={24} />
      <View style={[styles.texts, styles.list]}>
        <Skeleton width="40%" height={14} />
        <Skeleton width="65%" />
      </View>
      <Skeleton width={64} height={22} />
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t('plans.loading')} style={styles.list}>
      {placeholder}
      {placeholder}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  plan: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { maxWidth: '45%' },
});
