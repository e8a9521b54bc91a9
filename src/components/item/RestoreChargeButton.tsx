import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsPro } from '@/hooks/useIsPro';
import { useRestoreCharge } from '@/hooks/useItemActions';
import { useItemScreen } from '@/hooks/useItemScreen';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useUsage } from '@/hooks/useUsage';
import { getChargeMinutes } from '@/lib/time';

/** Replaces Retry after `charge_required`, because that retry costs minutes. */
export function RestoreChargeButton({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation('item');
  const { item } = useItemScreen();
  const isPro = useIsPro();
  const { minutesLeft } = useUsage();
  const openPaywall = useOpenPaywall();
  const restoreCharge = useRestoreCharge();
  const requiredMinutes = getChargeMinutes(item.durationSec);

  function chargeAndRetry(): void {
    if (!isPro && requiredMinutes > minutesLeft) openPaywall({ kind: 'minutes', requiredMinutes }, onRetry);
    else restoreCharge.mutate(item.id, { onSuccess: onRetry });
  }

  return (
    <Button
      label={t('failure.restoreCharge', { count: requiredMinutes })}
      isLoading={restoreCharge.isPending}
      onPress={chargeAndRetry}
    />
  );
}
