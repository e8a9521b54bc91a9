import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function CaptionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('tabs.captions')} />
    </Screen>
  );
}
