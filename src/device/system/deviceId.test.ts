import { getDeviceId } from './deviceId';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return { getItem: (key) => keychain.get(key) ?? null, setItem: (key, value) => keychain.set(key, value) };
});

it('gives concurrent first callers on iOS the same ID', async () => {
  const [firstId, secondId] = await Promise.all([getDeviceId(), getDeviceId()]);
  expect(secondId).toBe(firstId);
});
