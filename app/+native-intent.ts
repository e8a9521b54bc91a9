/** expo-sharing opens the app at this host. The share itself arrives through `subscribeToShares`. */
const SHARE_URL = /^[\w.+-]+:\/\/expo-sharing/;

/** Keeps the router from showing "not found" for the URL of a share. An empty path leaves the current screen open. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (!SHARE_URL.test(path)) return path;
  return initial ? '/' : '';
}
