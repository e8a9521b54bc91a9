import type { CaptionAdapters } from '@/types/adapters/captions';

export type FakeCaptionAdapters = CaptionAdapters;

export function createFakeCaptionAdapters(): FakeCaptionAdapters {
  return {};
}
