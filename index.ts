// First, because mediabunny reads the global TextDecoder when it is imported.
import '@/device/textDecoderPolyfill';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAccountAdapters } from '@/device/account';
import { createDeviceCaptionAdapters } from '@/device/captions';
import { createDeviceMediaAdapters } from '@/device/media';
import { createDeviceSpeechAdapters } from '@/device/speech';
import { createDeviceStorageAdapters } from '@/device/storage';
import { createDeviceSystemAdapters } from '@/device/system';
import { Root } from '@/Root';
import type { Adapters } from '@/types/adapters';

const system = createDeviceSystemAdapters();
const storage = createDeviceStorageAdapters();

const adapters: Adapters = {
  ...system,
  ...storage,
  ...createDeviceMediaAdapters(system),
  ...createDeviceSpeechAdapters(storage.files),
  ...createDeviceAccountAdapters(),
  ...createDeviceCaptionAdapters(),
};

registerRootComponent(() => createElement(Root, { adapters }));
