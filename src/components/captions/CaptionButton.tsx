import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCaptionState, useCaptionTrial } from '@/hooks/useCaptions';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useServices } from '@/hooks/useServices';

/** The tab's main action: start, stop or upgrade. */
export function CaptionButton({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useTranslation('captions');
  const { captions } = useServices();
  const openPaywall = useOpenPaywall();
  const status = useCaptionState((state) => state.status);
  const isTrialOver = useCaptionTrial((trial) => trial.secondsLeft === 0);
  if (status === 'running') return <Button label={t('stop')} icon="stop" variant="inverse" onPress={captions.stop} />;
  if (isTrialOver) return <Button label={t('upgrade')} onPress={() => openPaywall({ kind: 'captions' })} />;
  return <Button label={t('start')} icon="play" isLoading={status === 'starting'} onPress={onStart} />;
}
