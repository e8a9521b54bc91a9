import { EventEmitter } from 'node:events';

import { createPlayback } from './playback';

function createFakePlayer() {
  const emitter = new EventEmitter();
  return {
    status: 'loading',
    currentTime: 0,
    rate: 1,
    get playbackRate() {
      return this.rate;
    },
    // As on iOS.
    set playbackRate(rate) {
      this.rate = rate;
      this.play();
    },
    play: () => emitter.emit('playingChange', { isPlaying: true }),
    pause: () => emitter.emit('playingChange', { isPlaying: false }),
    finishLoading: () => emitter.emit('statusChange', { status: 'readyToPlay' }),
    fail: () => emitter.emit('statusChange', { status: 'error' }),
    advanceTo(currentTime) {
      this.currentTime = currentTime;
      emitter.emit('timeUpdate', { currentTime });
    },
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
}

function createAttachedPlayback(initialPositionMs = 0) {
  const savedPositionsMs = [];
  const playback = createPlayback(initialPositionMs, (positionMs) => savedPositionsMs.push(positionMs));
  const player = createFakePlayer();
  return { playback, player, savedPositionsMs, detachPlayer: playback.attachPlayer(player) };
}

describe('playback', () => {
  it('resumes at the remembered position without playing', () => {
    const { playback, player } = createAttachedPlayback(252_000);
    player.finishLoading();
    expect([player.currentTime, playback.store.getState().isPlaying]).toEqual([252, false]);
  });

  it('applies a timestamp that was pressed while the media loaded', () => {
    const { playback, player } = createAttachedPlayback();
    playback.playFrom(48_000);
    player.finishLoading();
    expect([player.currentTime, playback.store.getState().isPlaying]).toEqual([48, true]);
  });

  it('does not seek again when buffering ends', () => {
    const { player } = createAttachedPlayback(1000);
    player.finishLoading();
    player.currentTime = 1.2;
    player.finishLoading();
    expect(player.currentTime).toBe(1.2);
  });

  it('saves the position every 15 seconds and on pause', () => {
    const { playback, player, savedPositionsMs } = createAttachedPlayback();
    player.finishLoading();
    [0, 5, 15, 20].forEach((seconds) => player.advanceTo(seconds));
    playback.pause();
    expect(savedPositionsMs).toEqual([15_000, 20_000]);
  });

  it('saves the position when the player is detached', () => {
    const { player, savedPositionsMs, detachPlayer } = createAttachedPlayback();
    player.finishLoading();
    player.advanceTo(0.5);
    detachPlayer();
    expect(savedPositionsMs).toEqual([500]);
  });

  it('restarts when play is pressed at the end', () => {
    const { playback, player } = createAttachedPlayback(99_400);
    player.finishLoading();
    playback.togglePlaying(100_000);
    expect(player.currentTime).toBe(0);
  });

  it('gives a replacement player the position and rate', () => {
    const { playback, detachPlayer } = createAttachedPlayback();
    detachPlayer();
    playback.seekTo(48_000);
    playback.setRate(1.5);
    const player = { ...createFakePlayer(), status: 'readyToPlay' };
    playback.attachPlayer(player);
    expect(player).toMatchObject({ currentTime: 48, playbackRate: 1.5 });
  });

  it('stays paused when the rate changes', () => {
    const { playback, player } = createAttachedPlayback();
    player.finishLoading();
    playback.setRate(2);
    expect(playback.store.getState()).toMatchObject({ rate: 2, isPlaying: false });
  });

  it('ignores an update that reports the position from before a seek', () => {
    const { playback, player } = createAttachedPlayback();
    player.finishLoading();
    playback.seekTo(48_000);
    player.advanceTo(0.25);
    expect(playback.store.getState().positionMs).toBe(48_000);
  });

  it('reports media that cannot be played', () => {
    const { playback, player } = createAttachedPlayback();
    player.fail();
    expect(playback.store.getState().status).toBe('error');
  });

  it('is ready again when the player reloads after an error', () => {
    const { playback, player } = createAttachedPlayback();
    player.finishLoading();
    player.fail();
    player.finishLoading();
    expect(playback.store.getState().status).toBe('ready');
  });
});
