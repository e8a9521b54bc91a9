import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { toFailure } from '@/lib/appError';
import type { CaptionLine, CaptionPermission, CaptionSource, CaptionState } from '@/services/captions/captionState';
import type { TrialState } from '@/services/captions/trialMeter';

import { useFailureText } from './useFailureText';
import { useOpenPaywall } from './useOpenPaywall';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

export function useCaptionState<Selection>(select: (state: CaptionState) => Selection): Selection {
  return useStore(useServices().captions.store, select);
}

export function useCaptionTrial<Selection>(select: (state: TrialState) => Selection): Selection {
  return useStore(useServices().captionTrial.store, select);
}

/** Opens the Paywall when the trial ends. If that happens behind another app, it opens when the user returns. */
export function useTrialEndPaywall(): void {
  const { adapters, captions } = useServices();
  const openPaywall = useOpenPaywall();
  const isPaywallDue = useCaptionState((state) => state.isPaywallDue);
  const isActive = useStore(adapters.appState, (state) => state.isActive);
  useEffect(() => {
    if (!isPaywallDue || !isActive) return;
    captions.markPaywallOpened();
    openPaywall({ kind: 'captions' });
  }, [captions, isActive, isPaywallDue, openPaywall]);
}

export function useStartCaptions(): (source: CaptionSource) => void {
  const { t } = useTranslation('captions');
  const { captions } = useServices();
  return (source) =>
    void captions.start(source, {
      notification: t('notification', { returnObjects: true }),
      close: t('bubble.close'),
      notices: t('bubble.notices', { returnObjects: true }),
    });
}

interface StartRequest {
  /** Starts at once when every permission is granted, and otherwise sets `missingPermissions`. */
  requestStart(source: CaptionSource): void;
  /** Not empty while the explainer is due. */
  missingPermissions: CaptionPermission[];
  closeExplainer(): void;
}

export function useCaptionStartRequest(): StartRequest {
  const { captions } = useServices();
  const startCaptions = useStartCaptions();
  const { mutate, data, reset } = useMutation({
    mutationFn: (source: CaptionSource) => captions.listMissingPermissions(source),
    onSuccess: (missingPermissions, source) => missingPermissions.length === 0 && startCaptions(source),
    onError: useShowError(),
  });
  return { requestStart: mutate, missingPermissions: data ?? [], closeExplainer: reset };
}

export function useOpenPermissionSettings(): (permission: CaptionPermission) => void {
  const { adapters, captions } = useServices();
  return useMutation({
    async mutationFn(permission: CaptionPermission) {
      await (permission === 'overlay' ? adapters.captionOverlay?.requestPermission() : adapters.openAppSettings());
      await captions.recheckPermissions();
    },
    onError: useShowError(),
  }).mutate;
}

export function useCopyCaptions(): (lines: CaptionLine[]) => void {
  const { t } = useTranslation('captions');
  const { adapters } = useServices();
  const showSnackbar = useShowSnackbar();
  const formatLine = ({ original, translation }: CaptionLine): string =>
    translation === null ? original : `${original}\n${translation}`;
  return useMutation({
    mutationFn: (lines: CaptionLine[]) => adapters.writeClipboard(lines.map(formatLine).join('\n\n')),
    onSuccess: () => showSnackbar({ text: t('feed.copied') }),
    onError: useShowError(),
  }).mutate;
}

function useShowError(): (error: unknown) => void {
  const showSnackbar = useShowSnackbar();
  const getFailureText = useFailureText();
  return (error) => showSnackbar({ text: getFailureText(toFailure(error)).title });
}
