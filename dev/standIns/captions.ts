import { createFakePermissionGate, type FakePermission } from '@test/fakes/captions';
import { createEncodedSpeech, type EncodedSpeech } from '@test/fakes/encodedSpeech';
import { createStore } from 'zustand/vanilla';

import type { CaptionAdapters, CaptionOverlay, CaptureListeners, PermissionGate } from '@/types/adapters/captions';
import type { Unsubscribe } from '@/types/store';

import type { PreviewEnvironment } from '../previewEnvironment';
import { loadSampleAudio, playAudio } from './captionAudio';
import { mountVideoApp, type VideoAppState } from './captionOverlay';

/**
 * Both sources hear a sample lecture, and the recognizer returns its true words. Reads these preview options:
 * - `microphonePermission`, `overlayPermission`: `undetermined` (the default), `granted` or `denied`.
 * - `isCaptureDeclined`: answers the system's consent prompt with no.
 * - `isCaptureSilent`: delivers zeros, as during a call.
 * - `isCaptureRevoked`: ends a running capture, as locking the screen does.
 */
export function createPreviewCaptionAdapters({
  apiUrl,
  options,
}: PreviewEnvironment): CaptionAdapters & Omit<EncodedSpeech, 'encodeSpeech'> {
  const speech = createEncodedSpeech('en');
  const videoApp = createStore<VideoAppState>(() => ({ isOpen: false, bubble: null }));
  let activeListeners: CaptureListeners | null = null;

  const createGate = (optionName: string): PermissionGate =>
    createFakePermissionGate(
      () => (options.getState()[optionName] ?? 'undetermined') as FakePermission,
      () => options.setState({ [optionName]: 'granted' }),
    );

  function setVideoAppOpen(isOpen: boolean): void {
    videoApp.setState({ isOpen });
    options.setState({ isInBackground: isOpen });
  }

  async function startCapture(listeners: CaptureListeners): Promise<Unsubscribe> {
    const stopAudio = playAudio(await loadSampleAudio(apiUrl, speech), (samples) =>
      listeners.onSamples(options.getState().isCaptureSilent ? new Int16Array(samples.length) : samples),
    );
    activeListeners = listeners;
    return () => {
      stopAudio();
      activeListeners = null;
    };
  }

  const captionOverlay: CaptionOverlay = {
    ...createGate('overlayPermission'),
    async startCapture(_labels, listeners) {
      if (options.getState().isCaptureDeclined) return null;
      const stopCapture = await startCapture(listeners);
      setVideoAppOpen(true);
      return stopCapture;
    },
    setBubble: (bubble) => videoApp.setState({ bubble }),
  };

  options.subscribe(({ isCaptureRevoked }) => isCaptureRevoked && activeListeners?.onEnd('system'));
  // The options outlive a reload, and the video app does not.
  window.addEventListener('pagehide', () => videoApp.getState().isOpen && setVideoAppOpen(false));
  mountVideoApp({
    store: videoApp,
    apiUrl,
    onReturn: () => setVideoAppOpen(false),
    onCloseBubble() {
      videoApp.setState({ bubble: null });
      activeListeners?.onEnd('user');
    },
  });

  return {
    recognizer: speech.recognizer,
    voiceDetector: speech.voiceDetector,
    microphone: { ...createGate('microphonePermission'), startCapture },
    captionOverlay: options.getState().platform === 'android' ? captionOverlay : null,
  };
}
