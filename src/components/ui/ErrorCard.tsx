import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureText } from '@/hooks/useFailureText';
import type { ErrorCode, Failure } from '@/types/errors';

import { Button } from './Button';
import type { IconName } from './Icon';
import { NoticeCard } from './NoticeCard';

const ICONS_BY_CODE: Partial<Record<ErrorCode, IconName>> = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  minutes_exhausted: 'time-outline',
  media_too_long: 'time-outline',
  link_unavailable: 'unlink-outline',
  no_audio: 'volume-mute-outline',
  no_speech: 'mic-off-outline',
  not_enough_storage: 'file-tray-full-outline',
  translation_unavailable: 'language-outline',
  question_language_mismatch: 'language-outline',
  unsupported_format: 'document-outline',
};

interface ErrorCardProps {
  failure: Failure;
  /** Replaces the general message, to say what is safe in this situation. */
  message?: string;
  onRetry?(): void;
  isRetrying?: boolean;
  cornerAction?: ReactNode;
  /** Other next steps, as buttons. */
  children?: ReactNode;
}

export function ErrorCard({
  failure,
  message,
  onRetry,
  isRetrying,
  cornerAction,
  children,
}: ErrorCardProps): ReactElement {
  const { t } = useTranslation();
  const text = useFailureText()(failure);
  return (
    <NoticeCard
      tone="error"
      cornerAction={cornerAction}
      icon={ICONS_BY_CODE[failure.code] ?? 'alert-circle-outline'}
      title={text.title}
      message={message ?? text.message}
    >
      {onRetry && <Button label={t('retry')} icon="refresh" isLoading={isRetrying} onPress={onRetry} />}
      {children}
    </NoticeCard>
  );
}
