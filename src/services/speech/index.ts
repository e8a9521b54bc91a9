import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';

export interface SpeechServices {
  startSpeechServices(): Unsubscribe;
}

export async function createSpeechServices(dependencies: CoreServices): Promise<SpeechServices> {
  return { startSpeechServices: () => () => undefined };
}
