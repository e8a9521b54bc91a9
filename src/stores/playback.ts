import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore, Unsubscribe } from '@/types/store';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** The position is saved whenever it has moved this far, so that a process kill loses no more. */
const SAVE_DISTANCE_MS = 15_000;
/** An item's duration is rounded up, so its media can end this much earlier. */
const END_TOLERANCE_MS = 1000;
/** Playback alone never moves this far between two updates. */
const SEEK_DISTANCE_MS = 1000;
const MAX_STALE_UPDATE_COUNT = 4;

export interface PlaybackState {
  /** `detached` while there is no media. Seeking then moves only `positionMs`, which the transcript follows. */
  status: 'detached' | 'loading' | 'ready' | 'error';
  positionMs: number;
  isPlaying: boolean;
  rate: number;
}

/** The one playback position of an item's screens, and the player that it controls. */
export interface Playback {
  store: ReadonlyStore<PlaybackState>;
  /** Call the returned function before `player` is released. */
  attachPlayer(player: VideoPlayer): Unsubscribe;
  seekTo(positionMs: number): void;
  playFrom(positionMs: number): void;
  togglePlaying(durationMs: number): void;
  pause(): void;
  setRate(rate: number): void;
}

export function createPlayback(initialPositionMs: number, onSavePosition: (positionMs: number) => void): Playback {
  const store = createStore<PlaybackState>(() => ({
    status: 'detached',
    positionMs: initialPositionMs,
    isPlaying: false,
    rate: 1,
  }));
  let readyPlayer: VideoPlayer | null = null;
  let shouldPlayWhenReady = false;
  let staleUpdateAllowance = 0;
  let savedPositionMs = initialPositionMs;

  function savePosition(): void {
    const { positionMs } = store.getState();
    if (positionMs === savedPositionMs) return;
    savedPositionMs = positionMs;
    onSavePosition(positionMs);
  }

  function setPosition(positionMs: number): void {
    store.setState({ positionMs });
    if (Math.abs(positionMs - savedPositionMs) >= SAVE_DISTANCE_MS) savePosition();
  }

  function seekTo(positionMs: number): void {
    setPosition(Math.max(0, Math.round(positionMs)));
    staleUpdateAllowance = MAX_STALE_UPDATE_COUNT;
    if (readyPlayer) readyPlayer.currentTime = store.getState().positionMs / 1000;
  }

  /** A seek is asynchronous on iOS, so the first updates after it can still report the old position. */
  function handleTimeUpdate(positionMs: number): void {
    const isFarFromTarget = Math.abs(positionMs - store.getState().positionMs) > SEEK_DISTANCE_MS;
    if (isFarFromTarget && staleUpdateAllowance > 0) {
      staleUpdateAllowance--;
      return;
    }
    staleUpdateAllowance = 0;
    setPosition(positionMs);
  }

  /** On iOS, setting the rate also starts a paused player. */
  function applyRate(player: VideoPlayer, rate: number): void {
    if (player.playbackRate === rate) return;
    const { isPlaying } = store.getState();
    player.playbackRate = rate;
    if (!isPlaying) player.pause();
  }

  function play(): void {
    shouldPlayWhenReady = store.getState().status === 'loading';
    readyPlayer?.play();
  }

  function pause(): void {
    shouldPlayWhenReady = false;
    readyPlayer?.pause();
  }

  /** A player can drop a seek until its source has loaded, so the stored state is applied at that point. */
  function preparePlayer(player: VideoPlayer): void {
    readyPlayer = player;
    const { positionMs, rate } = store.getState();
    seekTo(positionMs);
    player.preservesPitch = true;
    applyRate(player, rate);
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    store.setState({ status: 'ready' });
    if (shouldPlayWhenReady) play();
  }

  function attachPlayer(player: VideoPlayer): Unsubscribe {
    function applyStatus(status: VideoPlayer['status']): void {
      if (status === 'error') {
        // iOS reloads a failed player when the app returns to the foreground. It is then prepared again.
        readyPlayer = null;
        store.setState({ status: 'error', isPlaying: false });
      }
      if (status === 'readyToPlay' && !readyPlayer) preparePlayer(player);
    }

    const subscriptions = [
      player.addListener('statusChange', ({ status }) => applyStatus(status)),
      player.addListener('timeUpdate', ({ currentTime }) => handleTimeUpdate(Math.round(currentTime * 1000))),
      player.addListener('playingChange', ({ isPlaying }) => {
        store.setState({ isPlaying });
        if (!isPlaying) savePosition();
      }),
    ];
    store.setState({ status: 'loading' });
    applyStatus(player.status);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      readyPlayer = null;
      store.setState({ status: 'detached', isPlaying: false });
      savePosition();
    };
  }

  return {
    store,
    attachPlayer,
    seekTo,
    pause,
    playFrom(positionMs) {
      seekTo(positionMs);
      play();
    },
    togglePlaying(durationMs) {
      const { isPlaying, positionMs } = store.getState();
      if (isPlaying) return pause();
      if (positionMs >= durationMs - END_TOLERANCE_MS) seekTo(0);
      play();
    },
    setRate(rate) {
      store.setState({ rate });
      if (readyPlayer) applyRate(readyPlayer, rate);
    },
  };
}
