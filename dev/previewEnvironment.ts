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

/** Resolves when the option is not true or `signal` aborts. It lets a screenshot show a step that is otherwise instant. */
export function waitUntilReleased(
  { options }: PreviewEnvironment,
  optionName: string,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfReleased = (): void => {
      if (options.getState()[optionName] === true && !signal?.aborted) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = options.subscribe(resolveIfReleased);
    signal?.addEventListener('abort', resolveIfReleased);
    resolveIfReleased();
  });
}
