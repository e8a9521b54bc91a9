import type { AccountAdapters } from './account';
import type { CaptionAdapters } from './captions';
import type { MediaAdapters } from './media';
import type { SpeechAdapters } from './speech';
import type { StorageAdapters } from './storage';
import type { SystemAdapters } from './system';

/** Everything that the app needs from its platform. Each entry point passes its own implementation to `Root`. */
export type Adapters = StorageAdapters &
  SystemAdapters &
  MediaAdapters &
  SpeechAdapters &
  AccountAdapters &
  CaptionAdapters;
