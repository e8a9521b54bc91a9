import { createStore } from 'zustand/vanilla';

import { throwIfAborted } from '@/lib/appError';
import type { CaptureListeners } from '@/types/adapters/captions';
import type { ReadonlyStore, Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';
import type { SpeechServices } from '../speech';

import { getBubbleContent, type OverlayTexts } from './bubbleContent';
import { createCaptionRun } from './captionRun';
import {
  INITIAL_CAPTION_STATE,
  type CaptionEndReason,
  type CaptionPermission,
  type CaptionSource,
  type CaptionState,
} from './captionState';
import { listMissingPermissions, requestPermissions } from './permissions';
import type { TrialMeter } from './trialMeter';

export interface CaptionService {
  store: ReadonlyStore<CaptionState>;
  listMissingPermissions(source: CaptionSource): Promise<CaptionPermission[]>;
  /** Asks for what is missing and starts a run. Never throws: `endReason` says why a run did not start. */
  start(source: CaptionSource, texts: OverlayTexts): Promise<void>;
  stop(): void;
  /** Stops, and forgets the last run's lines and `endReason`. */
  reset(): void;
  markPaywallOpened(): void;
  /** Clears an `endReason` whose permission has been granted in the system's settings. */
  recheckPermissions(): Promise<void>;
}

export function createCaptionService(dependencies: CoreServices & SpeechServices, trial: TrialMeter): CaptionService {
  const { adapters } = dependencies;
  const store = createStore<CaptionState>(() => INITIAL_CAPTION_STATE);
  let controller: AbortController | null = null;
  let overlayTexts: OverlayTexts | null = null;
  let bubbleJson = JSON.stringify(null);

  /** Inside the app the tab shows the captions, so the bubble would only cover its controls. */
  function updateBubble(): void {
    const isInApp = adapters.appState.getState().isActive;
    // A final notice is shown once: it does not come back when the user leaves the app again.
    if (isInApp && store.getState().status === 'idle') overlayTexts = null;
    const content = overlayTexts && !isInApp ? getBubbleContent(store.getState(), overlayTexts) : null;
    if (JSON.stringify(content) === bubbleJson) return;
    bubbleJson = JSON.stringify(content);
    adapters.captionOverlay?.setBubble(content);
  }
  store.subscribe(updateBubble);
  adapters.appState.subscribe(updateBubble);

  function endRun(endReason: CaptionEndReason | null): void {
    if (!controller) return;
    controller.abort();
    controller = null;
    trial.finishRun();
    store.setState(({ lines }) => ({
      status: 'idle',
      lines: lines.map((line) => ({ ...line, isTranslating: false })),
      warning: null,
      endReason,
      isPaywallDue: endReason === 'trial_over',
    }));
  }

  function endRunIfTrialIsOver(): void {
    if (trial.store.getState().secondsLeft === 0) endRun('trial_over');
  }

  /** Neither system records in the background without a service, and iOS also rejects the recognizer's GPU work. */
  function endMicrophoneRunInBackground({ isActive }: { isActive: boolean }): void {
    if (!isActive && store.getState().source === 'microphone') endRun('backgrounded');
  }

  async function startRun(source: CaptionSource, texts: OverlayTexts, signal: AbortSignal): Promise<void> {
    const deniedPermission = await requestPermissions(adapters, source);
    throwIfAborted(signal);
    if (deniedPermission) return endRun(`${deniedPermission}_denied`);

    const listeners: CaptureListeners = {
      onSamples: createCaptionRun({ ...dependencies, store, trial, signal, onFailure: () => endRun('failed') }),
      onEnd: (cause) => !signal.aborted && endRun(cause === 'user' ? null : 'interrupted'),
    };
    const stopCapture = await (source === 'apps'
      ? adapters.captionOverlay?.startCapture(texts.notification, listeners)
      : adapters.microphone.startCapture(listeners));
    if (signal.aborted) return stopCapture?.();
    if (!stopCapture) return endRun('capture_declined');

    const stopFunctions: Unsubscribe[] = [
      stopCapture,
      trial.store.subscribe(endRunIfTrialIsOver),
      adapters.appState.subscribe(endMicrophoneRunInBackground),
    ];
    signal.addEventListener('abort', () => stopFunctions.forEach((stop) => stop()));
    store.setState({ status: 'running' });
    endRunIfTrialIsOver();
  }

  return {
    store,
    listMissingPermissions: (source) => listMissingPermissions(adapters, source),
    async start(source, texts) {
      if (controller) return;
      controller = new AbortController();
      const { signal } = controller;
      store.setState({ ...INITIAL_CAPTION_STATE, status: 'starting', source });
      overlayTexts = texts;
      endRunIfTrialIsOver();
      if (signal.aborted) return;
      await startRun(source, texts, signal).catch((error: unknown) => {
        if (signal.aborted) return;
        adapters.logError(`Captions from source ${source} did not start.`, error);
        endRun('failed');
      });
    },
    stop: () => endRun(null),
    reset() {
      endRun(null);
      store.setState(INITIAL_CAPTION_STATE);
    },
    markPaywallOpened: () => store.setState({ isPaywallDue: false }),
    async recheckPermissions() {
      const { source, endReason } = store.getState();
      if (endReason !== 'microphone_denied' && endReason !== 'overlay_denied') return;
      const missingPermissions = await listMissingPermissions(adapters, source);
      const isStillDenied = missingPermissions.some((permission) => endReason === `${permission}_denied`);
      if (!isStillDenied && store.getState().endReason === endReason) store.setState({ endReason: null });
    },
  };
}
