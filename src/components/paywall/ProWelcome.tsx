import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/lib/haptics';
import type { PaywallTrigger } from '@/services/account/paywall';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';

export function ProWelcome({ trigger, onContinue }: { trigger: PaywallTrigger; onContinue(): void }): ReactElement {
  const { t } = useTranslation('paywall');
  useEffect(() => playHaptic('success'), []);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.body}>
        <PaywallHeader title={t('success.title')} message={t(`success.${trigger.kind}`)} />
        <BenefitList triggerKind={trigger.kind} isUnlocked />
      </View>
      <Button label={t('success.continue')} trailingIcon="arrow-forward" onPress={onContinue} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: 0 },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
