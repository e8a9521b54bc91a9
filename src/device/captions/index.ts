import type { CaptionAdapters } from '@/types/adapters/captions';

import nativeModule from '../../../modules/caption-overlay';
import { createCaptionOverlay } from './captionOverlay';
import { createMicrophone } from './microphone';

export function createDeviceCaptionAdapters(): CaptionAdapters {
  return {
    microphone: createMicrophone(),
    captionOverlay: nativeModule?.isSupported() ? createCaptionOverlay(nativeModule) : null,
  };
}
