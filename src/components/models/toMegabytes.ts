const BYTES_PER_MEGABYTE = 1_000_000;

export function toMegabytes(bytes: number): number {
  return Math.ceil(bytes / BYTES_PER_MEGABYTE);
}
