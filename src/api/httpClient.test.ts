import { BackendError } from '@test/backend/state';
import { createTestDevice } from '@test/createTestServices';

import { createHttpClient } from './httpClient';

function createClient() {
  const device = createTestDevice();
  const getUsage = () => createHttpClient(device.adapters)({ method: 'GET', url: '/usage' }, 'secret-token');
  return { ...device, getUsage };
}

test('a request carries the bearer token', async () => {
  const { backend, getUsage } = createClient();

  await getUsage();

  expect(backend.requests).toMatchObject([{ token: 'secret-token' }]);
});

test('no request is sent without a network', async () => {
  const { adapters, backend, getUsage } = createClient();
  adapters.network.setState({ isOnline: false });

  await expect(getUsage()).rejects.toMatchObject({ code: 'offline' });

  expect(backend.requests).toEqual([]);
});

test.each([
  ['unreachable', { code: 'offline' }],
  ['timeout', { code: 'timeout' }],
  [new BackendError(422, 'link_unavailable', 'private'), { code: 'link_unavailable', reason: 'private' }],
])('the failure %s becomes %j', async (failure, expectedError) => {
  const { backend, getUsage } = createClient();
  backend.failOnce('GET /usage', failure);

  await expect(getUsage()).rejects.toMatchObject(expectedError);
});
