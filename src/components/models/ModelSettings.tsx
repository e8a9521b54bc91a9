import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useModels } from '@/hooks/useModels';
import { QUALITIES } from '@/types/model';

import { ListCard } from '../ui/ListCard';
import { SectionHeading } from '../ui/SectionHeading';
import { ModelRow } from './ModelRow';

export function ModelSettings(): ReactElement {
  const { t } = useTranslation('models');
  const models = useModels();
  return (
    <View>
      <SectionHeading>{t('title')}</SectionHeading>
      <ListCard>
        {QUALITIES.map((quality) => (
          <ModelRow
            key={quality}
            quality={quality}
            model={models[quality]}
            isActive={quality === models.activeQuality}
          />
        ))}
      </ListCard>
    </View>
  );
}
