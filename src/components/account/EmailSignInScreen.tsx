import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { TextField } from '@/components/ui/TextField';
import { useLinkRecipient, useSendSignInLink } from '@/hooks/useAuth';
import { useUser } from '@/hooks/useUser';
import { hasErrorCode, toFailure } from '@/lib/appError';

import { AuthPage } from './AuthPage';

const MAX_EMAIL_LENGTH = 320;

/** `isAfterExpiredLink` introduces the form as the replacement of a link that no longer works. */
export function EmailSignInScreen({ isAfterExpiredLink = false }: { isAfterExpiredLink?: boolean }): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const user = useUser();
  const previousRecipient = useLinkRecipient().data;
  const sendLink = useSendSignInLink();
  const [typedEmail, setTypedEmail] = useState<string | null>(null);
  const [recipient, setRecipient] = useState<string | null>(null);

  if (recipient !== null) return <LinkSentPage email={recipient} onChangeEmail={() => setRecipient(null)} />;

  const email = typedEmail ?? previousRecipient ?? user?.email ?? '';
  const isEmailInvalid = hasErrorCode(sendLink.error, 'invalid_email');
  const submit = (): void => {
    if (!sendLink.isPending) sendLink.mutate(email, { onSuccess: setRecipient });
  };

  return (
    <AuthPage
      title={t(isAfterExpiredLink ? 'email.expiredTitle' : 'email.title')}
      message={isAfterExpiredLink ? t('errors:codes.sign_in_link_expired.message') : t('email.message')}
    >
      <TextField
        label={t('email.label')}
        isLabelVisible
        isClearable
        icon="mail-outline"
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!isAfterExpiredLink}
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        value={email}
        errorText={isEmailInvalid ? t('errors:codes.invalid_email.message') : undefined}
        onChangeText={(text) => {
          setTypedEmail(text);
          if (sendLink.isError) sendLink.reset();
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={t(isAfterExpiredLink ? 'email.sendNew' : 'email.send')}
        isLoading={sendLink.isPending}
        onPress={submit}
      />
      {sendLink.error && !isEmailInvalid && <ErrorCard failure={toFailure(sendLink.error)} />}
    </AuthPage>
  );
}

function LinkSentPage({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactElement {
  const { t } = useTranslation('account');
  const resendLink = useSendSignInLink();
  return (
    <AuthPage title={t('linkSent.title')} message={t('linkSent.message')} email={email}>
      {resendLink.isSuccess ? (
        <NoticeCard tone="success" icon="checkmark-circle-outline" message={t('linkSent.resent')} />
      ) : resendLink.error ? (
        <ErrorCard failure={toFailure(resendLink.error)} />
      ) : (
        <NoticeCard tone="neutral" icon="time-outline" message={t('linkSent.hint')} />
      )}
      <Button
        label={t('linkSent.resend')}
        variant="secondary"
        icon="refresh"
        isLoading={resendLink.isPending}
        onPress={() => resendLink.mutate(email)}
      />
      <Button label={t('linkSent.changeEmail')} variant="text" onPress={onChangeEmail} />
    </AuthPage>
  );
}
