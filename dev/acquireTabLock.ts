const LOCK_NAME = 'preview-tab';

/** Resolves when no other tab runs the preview, because only one can open its SQLite file. Closing the tab releases it. */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.id = 'tab-notice';
  notice.textContent = 'The preview is open in another tab. Close that tab to continue here.';
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) document.body.prepend(notice);

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  notice.remove();
}
