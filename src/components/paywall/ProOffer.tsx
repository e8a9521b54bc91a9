import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { UsageMeter } from '@/components/ui/UsageMeter';
import { usePlans, usePurchase, useRestorePurchases } from '@/hooks/useBilling';
import { useUsage } from '@/hooks/useUsage';
import type { PaywallTrigger } from '@/services/account/paywall';
import { SCREEN_MARGIN, SPACING, useColors } from '@/theme';
import type { PlanId } from '@/types/adapters/account';

import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { PaywallHeader } from './PaywallHeader';
import { PaywallToolbar } from './PaywallToolbar';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';

/** Window heights divided by the font scale. */
const MIN_HEIGHT_WITH_BENEFITS_FIRST = 700;
const MIN_HEIGHT_WITH_FIXED_FOOTER = 500;

export function ProOffer({ trigger }: { trigger: PaywallTrigger }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const plans = usePlans();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId | null>(null);

  const selectedPlan = plans.data?.find(({ id }) => id === chosenPlanId) ?? plans.data?.[0];
  const { height, fontScale } = useWindowDimensions();
  // On a short screen the prices come first, so that they show without scrolling.
  const isShortScreen = height / fontScale < MIN_HEIGHT_WITH_BENEFITS_FIRST;
  const isFooterFixed = height / fontScale >= MIN_HEIGHT_WITH_FIXED_FOOTER;
  const benefits = <BenefitList triggerKind={trigger.kind} />;
  const isBusy = purchase.isPending || restore.isPending;
  const action = restore.submittedAt > purchase.submittedAt ? 'restore' : 'purchase';
  const result = action === 'restore' ? restore : purchase;
  const isAwaitingPro = purchase.data === 'pending' || purchase.data === 'unverified';
  // A notice takes the room of the header's logo and reason, so that the plans stay on screen.
  const hasNotice = result.isSuccess || result.isError;
  const scrollToNotice = (): void => {
    if (hasNotice) scrollView.current?.scrollToEnd();
  };
  const footer = (
    <View>
      <Button
        label={t(purchase.isPending ? 'purchasing' : 'subscribe')}
        isLoading={purchase.isPending}
        isDisabled={!selectedPlan || restore.isPending || isAwaitingPro}
        onPress={() => selectedPlan && purchase.mutate(selectedPlan.id)}
      />
      <BaseText variant="caption" color="onSurfaceVariant" align="center" style={styles.renewal}>
        {selectedPlan && t(`plans.${selectedPlan.id}.renewal`, { price: selectedPlan.displayPrice })}
      </BaseText>
      <LegalLinks />
    </View>
  );

  return (
    <>
      <PaywallToolbar>
        <Button
          label={t('restore')}
          variant="text"
          isCompact
          isLoading={restore.isPending}
          isDisabled={purchase.isPending}
          style={styles.restore}
          onPress={() => restore.mutate()}
        />
      </PaywallToolbar>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content} onContentSizeChange={scrollToNotice}>
        {hasNotice ? (
          <HighlightedHeading isCentered>{t('title')}</HighlightedHeading>
        ) : (
          <TriggerHeader trigger={trigger} />
        )}
        {!isShortScreen && benefits}
        <View style={styles.plans}>
          {plans.isPending && <PlanPickerSkeleton />}
          {plans.isError && (
            <NoticeCard
              tone="error"
              icon="storefront-outline"
              title={t('plans.unavailableTitle')}
              message={t('plans.unavailableMessage')}
            >
              <Button label={t('common:retry')} icon="refresh" onPress={() => void plans.refetch()} />
            </NoticeCard>
          )}
          {plans.data && selectedPlan && (
            <PlanPicker
              plans={plans.data}
              selectedPlanId={selectedPlan.id}
              isDisabled={isBusy}
              onSelect={setChosenPlanId}
            />
          )}
        </View>
        {isShortScreen && !hasNotice && benefits}
        <BillingNotice action={action} outcome={result.data} error={result.error} />
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && (
        <View style={[styles.footer, isShortScreen && { borderTopColor: colors.outlineVariant }]}>{footer}</View>
      )}
    </>
  );
}

function TriggerHeader({ trigger }: { trigger: PaywallTrigger }): ReactElement {
  const { t } = useTranslation('paywall');
  const { minutesUsed, minutesLimit, minutesLeft } = useUsage();
  if (trigger.kind !== 'minutes') return <PaywallHeader title={t('title')} message={t(`reasons.${trigger.kind}`)} />;

  const requirement = t('reasons.minutesRequired', { count: trigger.requiredMinutes });
  const allowance = minutesLeft > 0 ? t('reasons.minutesLeft', { count: minutesLeft }) : t('reasons.noMinutesLeft');
  return (
    <PaywallHeader title={t('title')} message={`${requirement}\n${allowance}`}>
      <View style={styles.meter}>
        <UsageMeter
          usedMinutes={minutesUsed}
          limitMinutes={minutesLimit}
          chargeMinutes={trigger.requiredMinutes}
          label={allowance}
        />
      </View>
    </PaywallHeader>
  );
}

const styles = StyleSheet.create({
  restore: { flexShrink: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  plans: { flexGrow: 1 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  renewal: { minHeight: 18, marginTop: SPACING.sm },
  meter: { width: 200, marginVertical: SPACING.xs },
});
