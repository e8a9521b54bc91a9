import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { toFailure } from '@/lib/appError';
import { playHaptic } from '@/lib/haptics';
import { getChargeMinutes } from '@/lib/time';
import type { ImportPreview } from '@/services/library/importer';
import type { Failure } from '@/types/errors';

import { useFailureText } from './useFailureText';
import { useIsPro } from './useIsPro';
import { useOpenPaywall } from './useOpenPaywall';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';
import { useUsage } from './useUsage';

export interface ImportSubmission {
  /** Creates the item and opens it. Over the limit it opens the Paywall, and an upgrade continues the import. */
  submit(): void;
  isPending: boolean;
  failure: Failure | null;
}

export function useSubmitImport(preview: ImportPreview | null, requestedLang: string | null): ImportSubmission {
  const { importer, usage } = useServices();
  const openPaywall = useOpenPaywall();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const getFailureText = useFailureText();
  // Another device can have used minutes. If the request fails, the last known count applies.
  useQuery({ queryKey: ['importUsage'], queryFn: () => usage.refresh().then(() => null), gcTime: 0 });
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (submittedPreview: ImportPreview) => importer.createItem(submittedPreview, requestedLang),
    onError(cause) {
      // Android's back button closes the sheet during a copy, which continues.
      if (!navigation.isFocused()) showSnackbar({ text: getFailureText(toFailure(cause)).title });
    },
  });

  function createItem(submittedPreview: ImportPreview): void {
    mutate(submittedPreview, {
      onSuccess(itemId) {
        playHaptic('success');
        router.replace(`/item/${itemId}`);
      },
    });
  }

  function submit(): void {
    if (!preview) return;
    const requiredMinutes = getChargeMinutes(preview.durationSec);
    if (usage.canCharge(requiredMinutes)) createItem(preview);
    else openPaywall({ kind: 'minutes', requiredMinutes }, () => createItem(preview));
  }

  // Picking a file is a complete action, so the Paywall follows at once. A link can still be half typed.
  const openPaywallIfOverLimit = useEffectEvent(({ sourceType, durationSec }: ImportPreview) => {
    if (sourceType !== 'link' && !usage.canCharge(getChargeMinutes(durationSec))) submit();
  });
  useEffect(() => {
    if (preview) openPaywallIfOverLimit(preview);
  }, [preview]);

  return { submit, isPending, failure: error && variables === preview ? toFailure(error) : null };
}

export function useIsOverLimit(preview: ImportPreview | null): boolean {
  const { minutesLeft } = useUsage();
  const isPro = useIsPro();
  return preview !== null && !isPro && getChargeMinutes(preview.durationSec) > minutesLeft;
}
