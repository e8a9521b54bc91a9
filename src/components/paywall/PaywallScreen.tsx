import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePaywallTrigger } from '@/hooks/useBilling';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsPro } from '@/hooks/useIsPro';
import { SPACING } from '@/theme';

import { ProOffer } from './ProOffer';
import { ProWelcome } from './ProWelcome';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const trigger = usePaywallTrigger();
  const isPro = useIsPro();
  const goBack = useGoBack();
  return (
    <Screen>
      <IconButton icon="close" label={t('close')} onPress={goBack} style={styles.close} />
      {isPro ? <ProWelcome trigger={trigger} onContinue={goBack} /> : <ProOffer trigger={trigger} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ close: { alignSelf: 'flex-end', marginTop: SPACING.xs, marginRight: SPACING.sm } });
