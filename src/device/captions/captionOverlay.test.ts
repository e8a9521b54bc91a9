import { EventEmitter } from 'node:events';

import { AppRegistry } from 'react-native';

import { createCaptionOverlay } from './captionOverlay';

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

async function startCapture(isConsentGiven: boolean) {
  const events = new EventEmitter();
  const nativeModule = {
    startCapture: async () => isConsentGiven,
    stopCapture: jest.fn(async () => undefined),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const listeners = { onSamples: jest.fn(), onEnd: jest.fn() };
  const labels = { title: 'Title', message: 'Message', stop: 'Stop' };
  const stopCapture = await createCaptionOverlay(nativeModule).startCapture(labels, listeners);
  return { ...listeners, events, nativeModule, stopCapture };
}

test('native bytes arrive as little-endian samples', async () => {
  const { events, onSamples } = await startCapture(true);

  events.emit('onSamples', { bytes: Uint8Array.of(1, 0, 0, 128) });

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -32_768));
});

test('stopping ends the native capture and removes the listeners', async () => {
  const { events, nativeModule, stopCapture } = await startCapture(true);

  stopCapture();

  expect(nativeModule.stopCapture).toHaveBeenCalled();
  expect(events.eventNames()).toEqual([]);
});

test('a declined consent leaves no listener', async () => {
  const { events, stopCapture } = await startCapture(false);

  expect(stopCapture).toBeNull();
  expect(events.eventNames()).toEqual([]);
});
