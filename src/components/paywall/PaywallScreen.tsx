import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { usePaywallTrigger } from '@/hooks/useBilling';
import { useIsPro } from '@/hooks/useIsPro';

import { ProOffer } from './ProOffer';
import { ProWelcome } from './ProWelcome';

export function PaywallScreen(): ReactElement {
  const trigger = usePaywallTrigger();
  const isPro = useIsPro();
  return <Screen>{isPro ? <ProWelcome trigger={trigger} /> : <ProOffer trigger={trigger} />}</Screen>;
}
