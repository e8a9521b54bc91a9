import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRequiredFreeBytes } from '@/services/speech/models/modelCatalog';
import type { Failure } from '@/types/errors';
import type { ModelState } from '@/types/model';

import { ErrorCard } from '../ui/ErrorCard';
import { NoticeCard } from '../ui/NoticeCard';
import { toMegabytes } from './toMegabytes';

interface ModelFailureCardProps {
  name: string;
  model: ModelState;
  failure: Failure;
}

/** Has no Retry, because the row's own button starts the download again. */
export function ModelFailureCard({ name, model, failure }: ModelFailureCardProps): ReactElement {
  const { t } = useTranslation('models');
  switch (failure.code) {
    case 'not_enough_storage': {
      const size = toMegabytes(getRequiredFreeBytes(model.bytes, model.receivedBytes));
      return <ErrorCard failure={failure} message={t('failure.storage', { name, size })} />;
    }
    case 'offline':
      return <ErrorCard failure={failure} message={t('failure.offline', { name })} />;
    case 'download_corrupt':
      return <ErrorCard failure={failure} />;
    default:
      return (
        <NoticeCard
          tone="error"
          icon="alert-circle-outline"
          title={t('failure.unavailableTitle')}
          message={t('failure.unavailable', { name })}
        />
      );
  }
}
