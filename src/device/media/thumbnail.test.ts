import { createVideoPlayer } from 'expo-video';

import { createThumbnail } from './thumbnail';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/frame.jpg' }) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) } };
});

/** Like iOS, the player returns no frame while it is loading. */
function createLoadingPlayer() {
  const player = {
    status: 'loading',
    addListener: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => (player.status === 'loading' ? [] : [{}])),
    release: jest.fn(),
    finishLoading() {
      player.status = 'readyToPlay';
      player.addListener.mock.lastCall[1](player);
    },
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

beforeEach(() => jest.useFakeTimers());

it('takes the frame once the player has loaded', async () => {
  const player = createLoadingPlayer();
  const thumbnailUri = createThumbnail('file:///a.mp4', 0);
  player.finishLoading();
  expect(await thumbnailUri).toBe('file:///cache/frame.jpg');
});

it('passes the position in seconds', async () => {
  const player = createLoadingPlayer();
  const thumbnailUri = createThumbnail('file:///a.mp4', 1500);
  player.finishLoading();
  await thumbnailUri;
  expect(player.generateThumbnailsAsync.mock.lastCall[0]).toEqual([1.5]);
});

it('releases a player that never loads', async () => {
  const player = createLoadingPlayer();
  const thumbnailUri = createThumbnail('file:///a.mp4', 0);
  jest.runAllTimers();
  await expect(thumbnailUri).rejects.toThrow('Not loaded');
  expect(player.release).toHaveBeenCalled();
});
