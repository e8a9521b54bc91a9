/** Formats a media position as `m:ss`, or `h:mm:ss` from one hour. */
export function formatTimestamp(positionMs: number): string {
  const totalSeconds = Math.floor(positionMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function getChargeMinutes(durationSec: number): number {
  return Math.ceil(durationSec / 60);
}
