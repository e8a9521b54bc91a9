import { createRoot } from 'react-dom/client';

import type { SecureStore } from '@/types/adapters/storage';

import type { PreviewEnvironment } from '../previewEnvironment';
import { DevPanel } from './DevPanel';

import './panel.css';

/** The panel is a sibling of `body`, which panel.css turns into a phone-sized frame in a wide window. */
export function mountDevPanel(environment: PreviewEnvironment, secureStore: SecureStore): void {
  const container = document.documentElement.appendChild(document.createElement('aside'));
  container.id = 'dev-panel';
  createRoot(container).render(<DevPanel environment={environment} secureStore={secureStore} />);
}
