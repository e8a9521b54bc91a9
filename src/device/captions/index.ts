import type { CaptionAdapters } from '@/types/adapters/captions';

export function createDeviceCaptionAdapters(): CaptionAdapters {
  return {};
}
