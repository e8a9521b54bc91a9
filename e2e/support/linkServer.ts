import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { getLinkPort } from './environment';
import { test as baseTest } from './fixtures';

/** Publishes files by name on a loopback port that the server's link guard admits. Returns their directory's URL. */
type ServeFiles = (files: Record<string, string | Uint8Array>) => string;

export const test = baseTest.extend<{ serveFiles: ServeFiles }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  serveFiles: async ({}, use, { parallelIndex }) => {
    const root = mkdtempSync(join(tmpdir(), 'dogear-link-'));
    const port = getLinkPort(parallelIndex);
    const server = createServer(sirv(root, { dev: true })).listen(port, '127.0.0.1');
    await once(server, 'listening');
    await use((files) => {
      // Each call has its own URL, because the server caches what a link resolves to.
      const directory = mkdtempSync(join(root, 'site-'));
      for (const [name, content] of Object.entries(files)) writeFileSync(join(directory, name), content);
      return `http://127.0.0.1:${port}${directory.slice(root.length)}/`;
    });
    server.closeAllConnections();
    await once(server.close(), 'close');
    rmSync(root, { recursive: true });
  },
});

export function createVideoPage(title: string, mediaName: string, subtitleName?: string, lang = 'en'): string {
  const track = subtitleName ? `<track kind="subtitles" srclang="${lang}" src="${subtitleName}">` : '';
  return `<!doctype html><html lang="${lang}"><meta charset="utf-8"><title>${title}</title><video><source src="${mediaName}">${track}</video>`;
}
