import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingNotice } from '@/components/paywall/BillingNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { useSignOut } from '@/hooks/useAuth';
import { useRestorePurchases } from '@/hooks/useBilling';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useUser } from '@/hooks/useUser';
import { toFailure } from '@/lib/appError';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const user = useUser();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <SectionHeading>{t('account.title')}</SectionHeading>
      <ListCard>
        {user?.isGuest ? (
          <ListRow
            icon="person-circle-outline"
            title={t('account.signIn')}
            description={t('account.guest')}
            onPress={() => router.push('/sign-in')}
          />
        ) : (
          <ListRow icon="person-circle-outline" title={t('account.signedIn')} description={user?.email} />
        )}
        <RestoreRow />
        {user?.isGuest === false && (
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut')}
            trailingIcon={null}
            onPress={() => setIsSignOutOpen(true)}
          />
        )}
      </ListCard>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}

export function ExpiredSessionNotice(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  return (
    <NoticeCard
      tone="warning"
      icon="key-outline"
      title={t('account.expiredTitle')}
      message={t('account.expiredMessage')}
    >
      <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
    </NoticeCard>
  );
}

function RestoreRow(): ReactElement {
  const { t } = useTranslation('paywall');
  const showSnackbar = useShowSnackbar();
  const restore = useRestorePurchases();

  const startRestore = (): void => {
    if (restore.isPending) return;
    restore.mutate(undefined, {
      onSuccess: (outcome) => outcome === 'restored' && showSnackbar({ text: t('restored') }),
    });
  };

  return (
    <>
      <ListRow
        icon="refresh-outline"
        title={t('restore')}
        description={restore.isPending ? t('restoring') : undefined}
        trailingIcon={null}
        onPress={startRestore}
      />
      {(restore.isError || restore.data === 'nothingToRestore') && (
        <Sheet title={t('restore')} onClose={restore.reset}>
          <BillingNotice action="restore" outcome={restore.data} error={restore.error} />
        </Sheet>
      )}
    </>
  );
}

function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {signOut.error && <ErrorCard failure={toFailure(signOut.error)} />}
    </ConfirmSheet>
  );
}
