import { createStore, type StoreApi } from 'zustand/vanilla';

const STORAGE_KEY = 'preview-options';

/** Switches of the stand-ins by name. The dev panel sets the common ones, and Playwright sets any. */
export interface PreviewOptions {
  platform: 'ios' | 'android';
  isOnline: boolean;
  [name: string]: string | number | boolean | undefined;
}

export interface PreviewEnvironment {
  apiUrl: string;
  options: StoreApi<PreviewOptions>;
}

declare global {
  interface Window {
    /** Playwright sets it before the bundle loads, because its server has its own port. */
    previewApiUrl?: string;
    previewOptions: StoreApi<PreviewOptions>;
  }
}

export function createPreviewEnvironment(): PreviewEnvironment {
  const storedOptions: Partial<PreviewOptions> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const options = createStore<PreviewOptions>(() => ({ platform: 'android', isOnline: true, ...storedOptions }));
  options.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  window.previewOptions = options;
  return { apiUrl: window.previewApiUrl ?? `http://${location.hostname}:8080`, options };
}
