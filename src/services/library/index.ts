import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import type { AccountServices } from '../account';
import type { NotesServices } from '../notes';
import type { SpeechServices } from '../speech';

export interface LibraryServices {
  startLibraryServices(): Unsubscribe;
}

export async function createLibraryServices(
  dependencies: CoreServices & AccountServices & SpeechServices & NotesServices,
): Promise<LibraryServices> {
  return { startLibraryServices: () => () => undefined };
}
