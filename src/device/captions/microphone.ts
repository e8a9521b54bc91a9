import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { CaptureListeners, Microphone } from '@/types/adapters/captions';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import type { Unsubscribe } from '@/types/store';

import { createResampler } from './resampler';

/** A call or a change of the audio route stops the iOS audio engine, and expo-audio sends no event for it. */
const STALL_TIMEOUT_MS = 5000;
const KEEP_AWAKE_TAG = 'captions';

export function createMicrophone(): Microphone {
  return {
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startCapture,
  };
}

async function startCapture({ onSamples, onEnd }: CaptureListeners): Promise<Unsubscribe> {
  // Where iOS cannot convert the hardware's format, it delivers float whatever `encoding` asks for.
  // eslint-disable-next-line import/namespace -- The rule mistakes this native module object for a namespace.
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' });
  await stream.start().catch((error: unknown) => {
    stream.release();
    throw error;
  });

  const startStallTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => onEnd('system'), STALL_TIMEOUT_MS);
  const resampleBlock = createResampler(stream.sampleRate, stream.channels);
  let stallTimer = startStallTimer();
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) => {
    clearTimeout(stallTimer);
    stallTimer = startStallTimer();
    onSamples(resampleBlock(new Float32Array(data)));
  });
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logKeepAwakeError);

  return () => {
    clearTimeout(stallTimer);
    subscription.remove();
    stream.stop();
    stream.release();
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logKeepAwakeError);
  };
}

function logKeepAwakeError(error: unknown): void {
  console.warn(`The keep-awake tag ${KEEP_AWAKE_TAG} was not changed.`, error);
}
