import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import type { AccountServices } from '../account';
import type { SpeechServices } from '../speech';

export interface CaptionServices {
  startCaptionServices(): Unsubscribe;
}

export async function createCaptionServices(
  dependencies: CoreServices & AccountServices & SpeechServices,
): Promise<CaptionServices> {
  return { startCaptionServices: () => () => undefined };
}
