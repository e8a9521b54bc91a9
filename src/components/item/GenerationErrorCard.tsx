import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useItemScreen } from '@/hooks/useItemScreen';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { getChargeMinutes } from '@/lib/time';
import type { Failure } from '@/types/errors';
import { getLanguageName, isLanguageCode } from '@/types/language';

import { needsUserAction } from './needsUserAction';
import { RestoreChargeButton } from './RestoreChargeButton';

interface GenerationErrorCardProps {
  failure: Failure;
  /** Says what is safe. It is omitted when the failure needs more than a retry. */
  message?: string;
  onRetry(): void;
  /** Offered with the spoken language when translation is unavailable. */
  onSelectLang?(lang: string): void;
}

/** A failed summary, quiz or answer, with the next steps that its cause allows. */
export function GenerationErrorCard({
  failure,
  message,
  onRetry,
  onSelectLang,
}: GenerationErrorCardProps): ReactElement {
  const { t } = useTranslation(['item', 'common']);
  const { durationSec, sourceLang } = useItemScreen().item;
  const getLocalName = (lang: string): string =>
    isLanguageCode(lang) ? t(`common:languages.${lang}`) : getLanguageName(lang);
  const openPaywall = useOpenPaywall();
  const isChargeLost = failure.code === 'charge_required';
  return (
    <ErrorCard
      failure={failure}
      message={needsUserAction(failure) ? undefined : message}
      onRetry={isChargeLost ? undefined : onRetry}
    >
      {isChargeLost && <RestoreChargeButton onRetry={onRetry} />}
      {failure.code === 'translation_unavailable' && sourceLang !== null && onSelectLang && (
        <Button
          variant="secondary"
          label={t('failure.useSpokenLang', { language: getLocalName(sourceLang) })}
          onPress={() => onSelectLang(sourceLang)}
        />
      )}
      {failure.code === 'minutes_exhausted' && (
        <Button
          variant="secondary"
          label={t('failure.seePro')}
          onPress={() => openPaywall({ kind: 'minutes', requiredMinutes: getChargeMinutes(durationSec) }, onRetry)}
        />
      )}
    </ErrorCard>
  );
}
