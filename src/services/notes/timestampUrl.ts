import type { Item } from '@/types/item';

const APP_SCHEME = 'dogear';

/** How video sites take a start time, by domain. Any other address gets the media fragment `#t=`. */
const TIME_PARAMETERS: Record<string, { name: string; unit: string }> = {
  'youtube.com': { name: 't', unit: 's' },
  'youtu.be': { name: 't', unit: 's' },
  'twitch.tv': { name: 't', unit: 's' },
  'bilibili.com': { name: 't', unit: '' },
  'dailymotion.com': { name: 'start', unit: '' },
};

/** Returns the address that opens `sourceUrl` at `positionMs`, replacing any start time that it has. */
export function getSourceUrlAtTime(sourceUrl: string, positionMs: number): string {
  const url = new URL(sourceUrl);
  const seconds = Math.floor(positionMs / 1000);
  const [, parameter] =
    Object.entries(TIME_PARAMETERS).find(([domain]) => `.${url.hostname}`.endsWith(`.${domain}`)) ?? [];
  if (parameter) url.searchParams.set(parameter.name, `${seconds}${parameter.unit}`);
  url.hash = parameter ? '' : `t=${seconds}`;
  return url.toString();
}

/** Returns a link to a moment: on the original site for a link item, else in the app. */
export function getTimestampUrl(item: Pick<Item, 'id' | 'sourceUrl'>, positionMs: number): string {
  return item.sourceUrl === null
    ? `${APP_SCHEME}://item/${item.id}?startMs=${positionMs}`
    : getSourceUrlAtTime(item.sourceUrl, positionMs);
}
