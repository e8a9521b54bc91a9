import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import type { Adapters } from '@/types/adapters';

import { acquireTabLock } from './acquireTabLock';
import { mountDevPanel } from './panel/mountDevPanel';
import { createPreviewEnvironment } from './previewEnvironment';
import { createPreviewAccountAdapters } from './standIns/account';
import { createPreviewCaptionAdapters } from './standIns/captions';
import { createPreviewMediaAdapters } from './standIns/media';
import { createPreviewSpeechAdapters } from './standIns/speech';
import { loadPreviewStorageAdapters } from './standIns/storage';
import { createPreviewSystemAdapters } from './standIns/system';

async function startPreview(): Promise<void> {
  await acquireTabLock();
  const environment = createPreviewEnvironment();
  const storageAdapters = await loadPreviewStorageAdapters(environment);
  const adapters: Adapters = {
    ...storageAdapters,
    ...createPreviewSystemAdapters(environment),
    ...createPreviewMediaAdapters(environment),
    ...createPreviewSpeechAdapters(environment, storageAdapters.files),
    ...createPreviewAccountAdapters(environment),
    ...createPreviewCaptionAdapters(environment),
  };
  registerRootComponent(() => <Root adapters={adapters} />);
  mountDevPanel(environment, storageAdapters.secureStore);
}

void startPreview();
