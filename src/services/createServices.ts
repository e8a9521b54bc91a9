import type { Adapters } from '@/types/adapters';
import type { Unsubscribe } from '@/types/store';

import { createAccountServices, type AccountServices } from './account';
import { createDataDeletion, type DataDeletion } from './account/dataDeletion';
import { createCaptionServices, type CaptionServices } from './captions';
import { createCoreServices, type CoreServices } from './core';
import { createLibraryServices, type LibraryServices } from './library';
import { createNotesServices, type NotesServices } from './notes';
import { createSpeechServices, type SpeechServices } from './speech';

type FeatureServices = AccountServices & SpeechServices & NotesServices & LibraryServices & CaptionServices;

export type Services = CoreServices & FeatureServices & { dataDeletion: DataDeletion };

/** Loads stored state. Nothing runs in the background until `startServices`. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const core = await createCoreServices(adapters);
  const [account, speech] = await Promise.all([createAccountServices(core), createSpeechServices(core)]);
  const shared = { ...core, ...account, ...speech };
  const [notes, captions] = await Promise.all([createNotesServices(shared), createCaptionServices(shared)]);
  const library = await createLibraryServices({ ...shared, ...notes });
  const features = { ...shared, ...notes, ...captions, ...library };
  return { ...features, dataDeletion: await createDataDeletion(features) };
}

/** Resumes stored work and subscribes to the device. Returns the function that stops both. */
export function startServices(services: Services): Unsubscribe {
  const stopFunctions = [
    services.startAccountServices(),
    services.startSpeechServices(),
    services.startLibraryServices(),
    services.startCaptionServices(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
