import { createI18n } from '@/i18n';
import type { OverlayTexts } from '@/services/captions/bubbleContent';
import type { CaptionSource, CaptionState } from '@/services/captions/captionState';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import type { Unsubscribe } from '@/types/store';

import { createTestDevice, createTestServices, type TestDevice, type TestServices } from './createTestServices';
import { createEncodedSpeech } from './fakes/encodedSpeech';

const t = createI18n('en').getFixedT('en', 'captions');

export const OVERLAY_TEXTS: OverlayTexts = {
  notification: t('notification', { returnObjects: true }),
  close: t('bubble.close'),
  notices: t('bubble.notices', { returnObjects: true }),
};

interface CaptionTest extends TestServices {
  start(source?: CaptionSource): Promise<void>;
  /** Delivers the audio a second at a time, and lets the service finish what it can after each. */
  playSpeech(text: string, durationSec: number): Promise<void>;
  playSilence(durationSec: number): Promise<void>;
  /** Plays one chunk that holds `text` and then a pause. */
  playSentence(text: string): Promise<void>;
  getState(): CaptionState;
  listOriginals(): string[];
  listTranslations(): (string | null)[];
  stopServices: Unsubscribe;
}

/** The fakes use no timers, so everything that can settle has settled by the next turn of the event loop. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Started caption services that hear Spanish and translate to English. Pass an earlier result to relaunch. */
export async function createCaptionTest(device: TestDevice = createTestDevice()): Promise<CaptionTest> {
  const { encodeSpeech, recognizer, voiceDetector } = createEncodedSpeech('es');
  Object.assign(device.adapters, { recognizer, voiceDetector });
  const { services, adapters, backend } = await createTestServices(device);
  const { getState } = services.captions.store;

  async function playSpeech(text: string, durationSec: number): Promise<void> {
    const samples = encodeSpeech(text, durationSec);
    for (let offset = 0; offset < samples.length; offset += SAMPLE_RATE) {
      adapters.capture.listeners?.onSamples(samples.subarray(offset, offset + SAMPLE_RATE));
      await flushPromises();
    }
  }

  return {
    services,
    adapters,
    backend,
    start: (source = 'apps') => services.captions.start(source, OVERLAY_TEXTS),
    playSpeech,
    playSilence: (durationSec) => playSpeech('', durationSec),
    playSentence: (text) => playSpeech(text, 2).then(() => playSpeech('', 1)),
    getState,
    listOriginals: () => getState().lines.map((line) => line.original),
    listTranslations: () => getState().lines.map((line) => line.translation),
    stopServices: services.startCaptionServices(),
  };
}

export async function startCaptionTest(source: CaptionSource = 'apps'): Promise<CaptionTest> {
  const captionTest = await createCaptionTest();
  await captionTest.start(source);
  return captionTest;
}

/** Holds each later call of `target[name]`. Calling an entry of the result lets that call through. */
export function holdCalls<Name extends string>(
  target: Record<Name, ((...args: never[]) => unknown) | undefined>,
  name: Name,
): (() => Promise<void>)[] {
  const original = target[name];
  const releaseFunctions: (() => Promise<void>)[] = [];
  target[name] = (...args) =>
    new Promise((resolve) =>
      releaseFunctions.push(async () => {
        resolve(original?.(...args));
        await flushPromises();
      }),
    );
  return releaseFunctions;
}
