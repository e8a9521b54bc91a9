import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/hooks/useGoBack';
import { playHaptic } from '@/lib/haptics';
import type { PaywallTrigger } from '@/services/account/paywall';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { PaywallToolbar } from './PaywallToolbar';

export function ProWelcome({ trigger }: { trigger: PaywallTrigger }): ReactElement {
  const { t } = useTranslation('paywall');
  const goBack = useGoBack();
  useEffect(() => playHaptic('success'), []);
  return (
    <>
      <PaywallToolbar />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <PaywallHeader title={t('success.title')} message={t(`success.${trigger.kind}`)} />
          <BenefitList triggerKind={trigger.kind} isUnlocked />
        </View>
        <Button label={t('success.continue')} trailingIcon="arrow-forward" onPress={goBack} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: 0 },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
