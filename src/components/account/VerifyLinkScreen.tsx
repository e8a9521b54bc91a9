import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useLeaveAuthPage, useLinkRecipient, useLinkSignIn } from '@/hooks/useAuth';
import { hasErrorCode, toFailure } from '@/lib/appError';

import { AuthPage } from './AuthPage';
import { DeletionNotice } from './DeletionNotice';
import { EmailSignInScreen } from './EmailSignInScreen';
import { LibraryRedirect } from './LibraryRedirect';

/** Asks first when this device has no open request for a link, because the link may be for someone else's account. */
export function VerifyLinkScreen({ token }: { token: string }): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { data: recipient, isFetchedAfterMount } = useLinkRecipient();
  const leavePage = useLeaveAuthPage();
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (!isFetchedAfterMount) return null;
  if (recipient || isConfirmed) return <LinkVerification token={token} />;
  return (
    <AuthPage title={t('verify.confirmTitle')} message={t('verify.confirmMessage')}>
      <Button label={t('verify.confirm')} onPress={() => setIsConfirmed(true)} />
      <Button label={t('common:cancel')} variant="secondary" onPress={leavePage} />
    </AuthPage>
  );
}

function LinkVerification({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('account');
  const { data: outcome, error, refetch } = useLinkSignIn(token);
  const leavePage = useLeaveAuthPage();

  if (hasErrorCode(error, 'sign_in_link_expired', 'invalid_request')) return <EmailSignInScreen isAfterExpiredLink />;
  if (error) {
    return (
      <AuthPage title={t('verify.failedTitle')} message={t('verify.failedMessage')}>
        <ErrorCard failure={toFailure(error)} onRetry={() => void refetch()} />
      </AuthPage>
    );
  }
  if (outcome === 'accountDeleted') {
    return (
      <AuthPage title={t('verify.deletedTitle')} message={t('verify.deletedMessage')}>
        <DeletionNotice status="deleted" />
        <Button label={t('verify.continue')} onPress={leavePage} />
      </AuthPage>
    );
  }
  return (
    <AuthPage title={t('verify.title')} message={t('verify.message')}>
      <ActivityIndicator aria-label={t('verify.title')} />
      {outcome === 'signedIn' && <LibraryRedirect />}
    </AuthPage>
  );
}
