import type { AccountAdapters } from '@/types/adapters/account';

import type { PreviewEnvironment } from '../previewEnvironment';

export function createPreviewAccountAdapters(environment: PreviewEnvironment): AccountAdapters {
  return {};
}
