import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useLeaveAuthPage, useLinkSignIn } from '@/hooks/useAuth';
import { hasErrorCode, toFailure } from '@/lib/appError';

import { AuthPage } from './AuthPage';
import { DeletionNotice } from './DeletionNotice';
import { EmailSignInScreen } from './EmailSignInScreen';
import { LibraryRedirect } from './LibraryRedirect';

export function VerifyLinkScreen({ token }: { token: string }): ReactElement {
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
