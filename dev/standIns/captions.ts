import type { CaptionAdapters } from '@/types/adapters/captions';

import type { PreviewEnvironment } from '../previewEnvironment';

export function createPreviewCaptionAdapters(environment: PreviewEnvironment): CaptionAdapters {
  return {};
}
