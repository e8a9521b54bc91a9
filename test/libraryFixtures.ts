import { waitForState } from '@/lib/waitForState';
import type { Services } from '@/services/createServices';
import type { ImportPreview } from '@/services/library/importer';
import type { ApiSchemas } from '@/types/api';
import type { Item, ItemStatus } from '@/types/item';
import type { ReadonlyStore } from '@/types/store';

import { createTestServices, type TestDevice, type TestServices } from './createTestServices';

export const LINK_URL = 'https://example.org/talks/coral-reefs';

export interface RunningApp extends TestServices {
  /** Stops background work and writes nothing, as a process kill does. */
  stop(): void;
}

const runningApps = new Set<RunningApp>();
afterEach(() => runningApps.forEach((app) => app.stop()));

/** Starts the library's background work. Pass an earlier result to relaunch on the same phone. */
export async function launchApp(device?: TestDevice): Promise<RunningApp> {
  const testServices = await createTestServices(device);
  const stopLibrary = testServices.services.startLibraryServices();
  const app: RunningApp = { ...testServices, stop: () => void (runningApps.delete(app) && stopLibrary()) };
  runningApps.add(app);
  return app;
}

export function waitUntil<State>(store: ReadonlyStore<State>, predicate: (state: State) => boolean): Promise<void> {
  return waitForState(store, predicate, new AbortController().signal);
}

export async function waitForItem(
  { items }: Services,
  itemId: string,
  predicate: (item: Item) => boolean,
): Promise<Item> {
  await waitUntil(items.store, ({ itemsById }) => itemId in itemsById && predicate(itemsById[itemId]!));
  return items.get(itemId)!;
}

/** Also waits for a refund that the status has made due. */
export function waitForStatus(services: Services, itemId: string, status: ItemStatus): Promise<Item> {
  return waitForItem(services, itemId, (item) => item.status === status && item.chargeState !== 'refundDue');
}

export function createFilePreview({ adapters }: TestDevice, durationSec = 120): ImportPreview {
  const uri = 'file:///picked/talk.mp4';
  adapters.files.contents.set(uri, new Uint8Array(1000));
  const info = { mimeType: 'video/mp4', durationSec, hasVideo: true } as const;
  return { sourceType: 'file', uri, info, title: 'Talk', durationSec, thumbnailUri: null };
}

export function importFile(app: TestServices, durationSec?: number): Promise<string> {
  return app.services.importer.createItem(createFilePreview(app, durationSec), null);
}

export async function importReadyFile(app: TestServices, durationSec?: number): Promise<string> {
  return (await waitForStatus(app.services, await importFile(app, durationSec), 'ready')).id;
}

export async function importLink({ services }: TestServices): Promise<string> {
  return services.importer.createItem(await services.importer.previewLink(LINK_URL), null);
}

/** Makes the backend create each link item with `changes`, and serve its audio and thumbnail. */
export function serveLinks({ adapters, backend }: TestDevice, changes: Partial<ApiSchemas['Item']> = {}): void {
  const createLinkItem = backend.routes['POST /items/link']!;
  backend.routes['POST /items/link'] = (body: ApiSchemas['LinkItemRequest']) => {
    if (!backend.state.items.has(body.id)) Object.assign(createLinkItem(body as never, '') as object, changes);
    for (const name of ['audio', 'thumbnail']) {
      adapters.files.contents.set(`${adapters.server.baseUrl}/items/${body.id}/${name}`, new Uint8Array(100));
    }
    return backend.state.items.get(body.id);
  };
}

export interface Gate {
  /** Resolves when `pass` is first called. */
  reached: Promise<void>;
  /** Resolves once `open` has been called. */
  pass(): Promise<void>;
  open(): void;
}

export function createGate(): Gate {
  let markReached = (): void => undefined;
  let open = (): void => undefined;
  const reached = new Promise<void>((resolve) => (markReached = resolve));
  const opened = new Promise<void>((resolve) => (open = resolve));
  return {
    reached,
    open,
    pass() {
      markReached();
      return opened;
    },
  };
}

/** Blocks recognition at `positionMs` until the gate opens. */
export function holdTranscriber({ adapters }: TestDevice, positionMs: number): Gate {
  const gate = createGate();
  adapters.transcriberOptions.recognizeWindow = async (startMs) => (startMs >= positionMs ? gate.pass() : undefined);
  return gate;
}

export function failTranscriberOnce({ adapters }: TestDevice, positionMs: number, error: Error): void {
  adapters.transcriberOptions.recognizeWindow = async (startMs) => {
    if (startMs < positionMs) return;
    adapters.transcriberOptions.recognizeWindow = async () => undefined;
    throw error;
  };
}

export async function listTexts({ segments }: Services, itemId: string): Promise<string[]> {
  return (await segments.list(itemId)).map(({ text }) => text);
}

/** Returns the texts that the fake transcriber gives for the first `count` segments, one every 10 s. */
export function createSentences(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Sentence ${index + 1}.`);
}
