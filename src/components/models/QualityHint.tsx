import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useModels } from '@/hooks/useModels';
import { suggestQuality } from '@/services/speech/models/modelCatalog';
import { isLanguageCode } from '@/types/language';

import { ListCard } from '../ui/ListCard';
import { NoticeCard } from '../ui/NoticeCard';
import { ModelRow } from './ModelRow';

/** Offers a better level in place when the active one is weak for the spoken language `lang`. */
export function QualityHint({ lang }: { lang: string | null }): ReactElement | null {
  const { t } = useTranslation(['models', 'common']);
  const models = useModels();
  if (lang === null || !isLanguageCode(lang)) return null;
  const quality = suggestQuality(lang, models.activeQuality);
  if (quality === null) return null;
  return (
    <NoticeCard
      tone="warning"
      icon="bulb-outline"
      title={t('hint.title', { name: t(`quality.${quality}`), language: t(`common:languages.${lang}`) })}
      message={t('hint.message', { current: t(`quality.${models.activeQuality}`) })}
    >
      <ListCard>
        <ModelRow quality={quality} model={models[quality]} isActive={false} />
      </ListCard>
    </NoticeCard>
  );
}
