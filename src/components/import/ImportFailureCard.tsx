import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useImportActions } from '@/hooks/useImportSource';
import type { ErrorCode, Failure, LinkFailureReason } from '@/types/errors';

/** Causes that the same input would meet again. */
const PERMANENT_CAUSES: (ErrorCode | LinkFailureReason)[] = [
  'unsupported_format',
  'no_audio',
  'media_too_long',
  'media_missing',
  'invalid_url',
  'blocked_address',
  'not_found',
  'private',
  'sign_in_required',
  'no_media',
  'too_large',
];

interface ImportFailureCardProps {
  failure: Failure;
  isLink: boolean;
  onRetry?(): void;
}

export function ImportFailureCard({ failure, isLink, onRetry }: ImportFailureCardProps): ReactElement {
  const { t } = useTranslation('import');
  const { browseFiles } = useImportActions();

  function getMessage(): string | undefined {
    if (failure.code === 'media_missing') return t('fileMissing');
    return isLink && failure.code === 'offline' ? t('link.offline') : undefined;
  }

  return (
    <ErrorCard
      failure={failure}
      message={getMessage()}
      onRetry={PERMANENT_CAUSES.includes(failure.reason ?? failure.code) ? undefined : onRetry}
    >
      {failure.code === 'link_unavailable' && (
        <Button variant="secondary" icon="document-outline" label={t('link.importFile')} onPress={browseFiles} />
      )}
    </ErrorCard>
  );
}
