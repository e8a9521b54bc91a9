import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import { createMediaService, type MediaService } from './media/mediaService';
import { loadModelService, type ModelService } from './models/modelService';

export type { MediaInfo } from './media/inspectMedia';

export interface SpeechServices {
  media: MediaService;
  models: ModelService;
  startSpeechServices(): Unsubscribe;
}

export async function createSpeechServices(core: CoreServices): Promise<SpeechServices> {
  const models = await loadModelService(core);
  return {
    media: createMediaService(core.adapters),
    models,
    startSpeechServices() {
      const { network, appState } = core.adapters;
      const resumeIfPossible = (): void => {
        if (network.getState().isOnline && appState.getState().isActive) void models.resumeInterruptedDownloads();
      };
      const unsubscribeFunctions = [network.subscribe(resumeIfPossible), appState.subscribe(resumeIfPossible)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
