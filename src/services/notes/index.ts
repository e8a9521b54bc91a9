import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import type { AccountServices } from '../account';
import type { SpeechServices } from '../speech';

export interface NotesServices {
  startNotesServices(): Unsubscribe;
}

export async function createNotesServices(
  dependencies: CoreServices & AccountServices & SpeechServices,
): Promise<NotesServices> {
  return { startNotesServices: () => () => undefined };
}
