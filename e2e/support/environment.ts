/** Set both to test against a preview and a server that are already running. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://localhost:18082';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:18080';

const FIRST_LINK_PORT = 18090;
export const MAX_WORKER_COUNT = 8;

/** The loopback port on which a worker can serve a page that the server's link guard admits. */
export function getLinkPort(parallelIndex: number): number {
  return FIRST_LINK_PORT + parallelIndex;
}
