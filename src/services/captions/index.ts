import type { Unsubscribe } from '@/types/store';

import type { AccountServices } from '../account';
import type { CoreServices } from '../core';
import type { SpeechServices } from '../speech';

import { createCaptionService, type CaptionService } from './captionService';
import { loadTrialMeter, type TrialMeter } from './trialMeter';

export interface CaptionServices {
  captions: CaptionService;
  captionTrial: TrialMeter;
  startCaptionServices(): Unsubscribe;
}

export async function createCaptionServices(
  dependencies: CoreServices & AccountServices & SpeechServices,
): Promise<CaptionServices> {
  const { adapters, session } = dependencies;
  const captionTrial = await loadTrialMeter(dependencies);
  const captions = createCaptionService(dependencies, captionTrial);

  function recheckPermissions(): void {
    captions.recheckPermissions().catch((error: unknown) => adapters.logError('A permission was not read.', error));
  }

  function startCaptionServices(): Unsubscribe {
    const stopFunctions = [
      // Sign-out removes the user, and "Delete all my data" begins by expiring the session.
      session.store.subscribe((state, previous) => {
        if (state.user === null || state.isExpired) captions.reset();
        else if (state.token !== previous.token) void captionTrial.sendReports();
      }),
      adapters.network.subscribe(({ isOnline }) => isOnline && void captionTrial.sendReports()),
      adapters.appState.subscribe(({ isActive }) => isActive && recheckPermissions()),
      captions.reset,
    ];
    void captionTrial.sendReports();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { captions, captionTrial, startCaptionServices };
}
