import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { toFailure } from '@/lib/appError';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/account/billing';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  unverified: { tone: 'warning', icon: 'cloud-upload-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'search-outline' },
  purchaseFailed: { tone: 'error', icon: 'card-outline' },
  restoreFailed: { tone: 'error', icon: 'storefront-outline' },
} as const;

interface BillingNoticeProps {
  action: 'purchase' | 'restore';
  outcome: PurchaseOutcome | RestoreOutcome | undefined;
  error: Error | null;
}

/** Explains a purchase or restore that ended without Pro. */
export function BillingNotice({ action, outcome, error }: BillingNoticeProps): ReactElement | null {
  const { t } = useTranslation('paywall');
  // An error without a code of the app's own comes from the store.
  if (error && toFailure(error).code !== 'unexpected') return <ErrorCard failure={toFailure(error)} />;
  const kind = error ? (`${action}Failed` as const) : outcome;
  if (kind === undefined || kind === 'purchased' || kind === 'restored') return null;
  return (
    <NoticeCard {...APPEARANCES[kind]} title={t(`notices.${kind}.title`)} message={t(`notices.${kind}.message`)} />
  );
}
