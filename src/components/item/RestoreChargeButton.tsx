import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAllowNewCharge } from '@/hooks/useItemActions';
import { useItemScreen } from '@/hooks/useItemScreen';
import { getChargeMinutes } from '@/lib/time';

/** Replaces Retry after `charge_required`, because that retry can cost minutes. */
export function RestoreChargeButton({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation('item');
  const { item } = useItemScreen();
  const allowNewCharge = useAllowNewCharge();

  function retryWithCharge(): void {
    allowNewCharge(item.id);
    onRetry();
  }

  return (
    <Button
      label={t('failure.restoreCharge', { count: getChargeMinutes(item.durationSec) })}
      onPress={retryWithCharge}
    />
  );
}
