import * as MediaLibrary from 'expo-media-library';

import { createPhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  Asset: class {
    getIsInCloud = () => Promise.reject(new Error('getIsInCloud is only available on iOS'));
  },
}));

it.each([
  [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'denied', accessPrivileges: 'none' }, 'denied'],
  [{ status: 'undetermined' }, 'undetermined'],
])('reads the permission %j as %s', async (permission, expectedAccess) => {
  MediaLibrary.getPermissionsAsync.mockResolvedValue(permission);
  expect(await createPhotoLibrary('ios').getAccess()).toBe(expectedAccess);
});

it('asks for videos only', async () => {
  await createPhotoLibrary('android').requestAccess();
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['video']);
});

it('treats every Android video as local', async () => {
  expect(await createPhotoLibrary('android').isInCloud('content://media/1')).toBe(false);
});
