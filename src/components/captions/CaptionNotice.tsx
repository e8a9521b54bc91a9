import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { Tone } from '@/components/ui/StatusChip';
import { useCaptionState, useCaptionTrial, useOpenPermissionSettings } from '@/hooks/useCaptions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

const NOTICE_STYLES = {
  needs_android: { tone: 'neutral', icon: 'information-circle-outline' },
  needs_android_10: { tone: 'neutral', icon: 'information-circle-outline' },
  microphone_denied: { tone: 'error', icon: 'mic-off-outline' },
  overlay_denied: { tone: 'error', icon: 'albums-outline' },
  capture_declined: { tone: 'warning', icon: 'phone-portrait-outline' },
  interrupted: { tone: 'warning', icon: 'pause-circle-outline' },
  backgrounded: { tone: 'neutral', icon: 'pause-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  trial_over: { tone: 'primary', icon: 'time-outline' },
  no_sound: { tone: 'warning', icon: 'volume-mute-outline' },
  no_microphone_sound: { tone: 'warning', icon: 'mic-off-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  translation_unavailable: { tone: 'warning', icon: 'language-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

type NoticeKind = keyof typeof NOTICE_STYLES;

/** Returns the one notice that matters most now. */
export function useNoticeKind(): NoticeKind | null {
  const { adapters } = useServices();
  const isOnline = useIsOnline();
  const isTrialOver = useCaptionTrial((trial) => trial.secondsLeft === 0);
  return useCaptionState(({ status, source, warning, endReason }) => {
    if (status === 'running')
      return warning === 'no_sound' && source === 'microphone' ? 'no_microphone_sound' : warning;
    if (isTrialOver) return 'trial_over';
    if (endReason !== null && endReason !== 'trial_over') return endReason;
    if (!isOnline) return 'offline';
    if (adapters.captionOverlay) return null;
    return adapters.platform === 'ios' ? 'needs_android' : 'needs_android_10';
  });
}

export function CaptionNotice({ kind, onUseMicrophone }: { kind: NoticeKind; onUseMicrophone(): void }): ReactElement {
  const { t } = useTranslation(['captions', 'common']);
  const openPermissionSettings = useOpenPermissionSettings();
  return (
    <NoticeCard {...NOTICE_STYLES[kind]} title={t(`notices.${kind}.title`)} message={t(`notices.${kind}.message`)}>
      {(kind === 'microphone_denied' || kind === 'overlay_denied') && (
        <Button
          label={t('common:openSettings')}
          variant="secondary"
          icon="settings-outline"
          isCompact
          onPress={() => openPermissionSettings(kind === 'overlay_denied' ? 'overlay' : 'microphone')}
        />
      )}
      {kind === 'no_sound' && (
        <Button label={t('useMicrophone')} variant="secondary" icon="mic-outline" isCompact onPress={onUseMicrophone} />
      )}
    </NoticeCard>
  );
}
