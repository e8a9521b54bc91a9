import { v4 as createUuid } from 'uuid';

import { createApiClient, type ApiClient } from '@/api/apiClient';
import { createHttpClient, getAuthorizationHeaders } from '@/api/httpClient';
import { loadItemRepository, type ItemRepository } from '@/db/itemRepository';
import { createRecordStore, type RecordStore } from '@/db/recordTable';
import { createSegmentRepository, type SegmentRepository } from '@/db/segmentRepository';
import { openSqlDatabase, type SqlDatabase } from '@/db/sqlDatabase';
import type { Adapters } from '@/types/adapters';
import type { DownloadRequest } from '@/types/adapters/storage';

import { loadPendingDeletions, type PendingDeletions } from './pendingDeletions';
import { loadSession, type SessionService } from './session';
import { loadSettings, type SettingsService } from './settings';

/** Storage, the session and the API, which every feature uses. */
export interface CoreServices {
  adapters: Adapters;
  records: RecordStore;
  database: SqlDatabase;
  items: ItemRepository;
  segments: SegmentRepository;
  settings: SettingsService;
  session: SessionService;
  pendingDeletions: PendingDeletions;
  api: ApiClient;
  /** Downloads an API path, such as `/models/balanced`, with the bearer token. */
  downloadFromApi(apiPath: string, request: Omit<DownloadRequest, 'url' | 'headers'>): Promise<void>;
  createId(): string;
}

export async function createCoreServices(adapters: Adapters): Promise<CoreServices> {
  const records = createRecordStore(adapters.keyValueStore, adapters.logError);
  const database = openSqlDatabase(adapters.openSqlConnection);
  const httpClient = createHttpClient(adapters);
  const [items, settings, session, pendingDeletions] = await Promise.all([
    loadItemRepository(records),
    loadSettings(records, adapters.getPreferredLanguages()),
    loadSession(records, adapters.secureStore),
    loadPendingDeletions(records, adapters.secureStore, httpClient),
  ]);

  const api = createApiClient(async (request) => {
    await pendingDeletions.sendAll();
    return httpClient(request, session.store.getState().token);
  });

  return {
    adapters,
    records,
    database,
    items,
    segments: createSegmentRepository(database),
    settings,
    session,
    pendingDeletions,
    api,
    downloadFromApi: (apiPath, request) =>
      adapters.files.downloadFile({
        ...request,
        url: adapters.server.baseUrl + apiPath,
        headers: getAuthorizationHeaders(session.store.getState().token),
      }),
    createId: () => createUuid({ random: adapters.getRandomBytes(16) }),
  };
}
