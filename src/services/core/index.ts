import { v4 as createUuid } from 'uuid';

import { createApiClient, type ApiClient } from '@/api/apiClient';
import { createHttpClient, getAuthorizationHeaders } from '@/api/httpClient';
import { loadItemRepository, type ItemRepository } from '@/db/itemRepository';
import { createRecordStore, type RecordStore } from '@/db/recordTable';
import { createSegmentRepository, type SegmentRepository } from '@/db/segmentRepository';
import { openSqlDatabase, type SqlDatabase } from '@/db/sqlDatabase';
import type { Adapters } from '@/types/adapters';
import type { DownloadRequest } from '@/types/adapters/storage';
import type { ApiSchemas } from '@/types/api';

import { createAuthorizedRequest } from './authorizedRequest';
import { loadPendingDeletions, type PendingDeletions } from './pendingDeletions';
import { loadSession, type Session, type SessionService } from './session';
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
  describeDevice(): Promise<ApiSchemas['Device']>;
  /** Downloads an API path, such as `/models/balanced`, with the bearer token. */
  downloadFromApi(apiPath: string, request: Omit<DownloadRequest, 'url' | 'headers'>): Promise<void>;
  createId(): string;
}

export async function createCoreServices(adapters: Adapters): Promise<CoreServices> {
  const records = createRecordStore(adapters.keyValueStore, adapters.logError);
  const database = openSqlDatabase(adapters.openSqlConnection);
  const httpClient = createHttpClient(adapters);
  const [items, settings] = await Promise.all([
    loadItemRepository(records),
    loadSettings(records, adapters.getPreferredLanguages()),
  ]);
  const session = await loadSession(records, adapters.secureStore, items);

  const describeDevice: CoreServices['describeDevice'] = async () => ({
    deviceId: await adapters.getDeviceId(),
    timeZone: adapters.getTimeZone(),
  });
  const anonymousApi = createApiClient((request) => httpClient(request, null));
  const requestGuestSession = async (): Promise<Session> => anonymousApi.signInAsGuest(await describeDevice());
  const sendAuthorizedRequest = createAuthorizedRequest(httpClient, session, requestGuestSession);
  const pendingDeletions = await loadPendingDeletions({
    adapters,
    records,
    session,
    httpClient,
    sendAuthorizedRequest,
    requestGuestSession,
  });

  const api = createApiClient(async (request) => {
    await pendingDeletions.sendDue();
    return sendAuthorizedRequest(request);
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
    describeDevice,
    downloadFromApi: (apiPath, request) =>
      adapters.files.downloadFile({
        ...request,
        url: adapters.server.baseUrl + apiPath,
        headers: getAuthorizationHeaders(session.store.getState().token),
      }),
    createId: () => createUuid({ random: adapters.getRandomBytes(16) }),
  };
}
