import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import type { MediaService } from './media/mediaService';
import { loadModelService, type ModelService } from './models/modelService';

export type { MediaInfo } from './media/inspectMedia';

export interface SpeechServices {
  media: MediaService;
  models: ModelService;
  startSpeechServices(): Unsubscribe;
}

export async function createSpeechServices(core: CoreServices): Promise<SpeechServices> {
  const loadMedia = async (): Promise<MediaService> =>
    (await import('./media/mediaService')).createMediaService(core.adapters);
  return {
    media: {
      inspect: async (uri) => (await loadMedia()).inspect(uri),
      store: async (uri, info, directory) => (await loadMedia()).store(uri, info, directory),
    },
    models: await loadModelService(core),
    startSpeechServices: () => () => undefined,
  };
}
