import { createServices, type Services } from '@/services/createServices';

import { createFakeBackend, type FakeBackend } from './backend/fakeBackend';
import { createFakeAccountAdapters, type FakeAccountAdapters } from './fakes/account';
import { createFakeCaptionAdapters, type FakeCaptionAdapters } from './fakes/captions';
import { createFakeMediaAdapters, type FakeMediaAdapters } from './fakes/media';
import { createFakeSpeechAdapters, type FakeSpeechAdapters } from './fakes/speech';
import { createFakeStorageAdapters, type FakeStorageAdapters } from './fakes/storage';
import { createFakeSystemAdapters, type FakeSystemAdapters } from './fakes/system';

export type FakeAdapters = FakeStorageAdapters &
  FakeSystemAdapters &
  FakeMediaAdapters &
  FakeSpeechAdapters &
  FakeAccountAdapters &
  FakeCaptionAdapters;

/** One phone and its server. */
export interface TestDevice {
  adapters: FakeAdapters;
  backend: FakeBackend;
}

export interface TestServices extends TestDevice {
  services: Services;
}

export function createTestDevice(): TestDevice {
  const backend = createFakeBackend();
  const adapters = {
    ...createFakeStorageAdapters(),
    ...createFakeSystemAdapters(backend.transport),
    ...createFakeMediaAdapters(),
    ...createFakeSpeechAdapters(),
    ...createFakeAccountAdapters(),
    ...createFakeCaptionAdapters(),
  };
  return { adapters, backend };
}

/** Returns services that are signed in as a guest and not started. Pass an earlier result to simulate a relaunch. */
export async function createTestServices(
  { adapters, backend }: TestDevice = createTestDevice(),
): Promise<TestServices> {
  const services = await createServices(adapters);
  // Launches share one SQL connection, so the migrations must end before a relaunch starts its own.
  await services.database.selectRows('SELECT 1', []);
  if (!services.session.store.getState().user) {
    const { token, user } = backend.state;
    await services.session.save({ token, user, expiresAt: '2100-01-01T00:00:00Z' });
  }
  return { services, adapters, backend };
}
