import { createMicrophone } from './microphone';

const mockStream = {
  sampleRate: 48_000,
  channels: 1,
  start: jest.fn(async () => undefined),
  stop: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => undefined,
  deactivateKeepAwake: async () => undefined,
}));
jest.useFakeTimers();
beforeEach(jest.clearAllMocks);

async function startCapture() {
  const listeners = { onSamples: jest.fn(), onEnd: jest.fn() };
  const stopCapture = await createMicrophone().startCapture(listeners);
  const deliverBuffer = () => mockStream.addListener.mock.calls[0][1]({ data: new Float32Array(4800).buffer });
  return { ...listeners, stopCapture, deliverBuffer };
}

test('100 ms delivered at 48 kHz arrive as 1600 samples', async () => {
  const { onSamples, deliverBuffer } = await startCapture();

  deliverBuffer();

  expect(onSamples.mock.calls[0][0]).toHaveLength(1600);
});

test('the capture ends 5 s after its last buffer', async () => {
  const { onEnd, deliverBuffer } = await startCapture();
  jest.advanceTimersByTime(4000);
  deliverBuffer();

  jest.advanceTimersByTime(4999);
  expect(onEnd).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(onEnd).toHaveBeenCalledWith('system');
});

test('stopping releases the stream and reports no end', async () => {
  const { onEnd, stopCapture } = await startCapture();

  stopCapture();
  jest.advanceTimersByTime(10_000);

  expect(mockStream.release).toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});
