import { createCaptionTest, flushPromises, holdCalls, OVERLAY_TEXTS, startCaptionTest } from '@test/captionFixtures';

async function startBehindAnotherApp() {
  const captionTest = await startCaptionTest();
  captionTest.adapters.appState.setState({ isActive: false });
  return captionTest;
}

describe('starting', () => {
  test.each(['microphone', 'overlay'])('a denied %s permission captures nothing', async (permission) => {
    const { adapters, start, getState } = await createCaptionTest();
    adapters.capture.permissions[permission] = 'denied';

    await start();

    expect(getState()).toMatchObject({ status: 'idle', endReason: `${permission}_denied` });
    expect(adapters.capture.listeners).toBeNull();
  });

  test('microphone captions do not ask for the overlay', async () => {
    const { adapters } = await startCaptionTest('microphone');

    expect(adapters.capture.permissions).toEqual({ microphone: 'granted', overlay: 'undetermined' });
  });

  test('a denial is cleared on return from settings with the permission', async () => {
    const { adapters, start, getState } = await createCaptionTest();
    adapters.capture.permissions.microphone = 'denied';
    await start();

    adapters.appState.setState({ isActive: false });
    adapters.capture.permissions.microphone = 'granted';
    adapters.appState.setState({ isActive: true });
    await flushPromises();

    expect(getState().endReason).toBeNull();
  });

  test('a declined consent is reported', async () => {
    const { adapters, start, getState } = await createCaptionTest();
    adapters.capture.isConsentDeclined = true;

    await start();

    expect(getState()).toMatchObject({ status: 'idle', endReason: 'capture_declined' });
  });

  test('a capture that cannot start is reported', async () => {
    const { adapters, start, getState } = await createCaptionTest();
    jest.spyOn(adapters.microphone, 'startCapture').mockRejectedValue(new Error('The microphone is in use.'));

    await start('microphone');

    expect(getState()).toMatchObject({ status: 'idle', endReason: 'failed' });
  });

  test('a second Start begins no second capture', async () => {
    const { adapters, start } = await createCaptionTest();
    const startCapture = jest.spyOn(adapters.captionOverlay, 'startCapture');

    await Promise.all([start(), start()]);

    expect(startCapture).toHaveBeenCalledTimes(1);
  });

  test('a capture that starts after Stop is stopped', async () => {
    const { services, adapters, start } = await createCaptionTest();
    const heldCalls = holdCalls(adapters.captionOverlay, 'startCapture');
    const starting = start();
    await flushPromises();

    services.captions.stop();
    await heldCalls[0]();
    await starting;

    expect(adapters.capture.listeners).toBeNull();
  });
});

describe('ending', () => {
  test('a revocation mid-run ends it and its seconds count', async () => {
    const { adapters, backend, playSpeech, getState } = await startBehindAnotherApp();
    await playSpeech('hola', 7);

    adapters.capture.listeners.onEnd('system');
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'idle', endReason: 'interrupted' });
    expect(adapters.capture).toMatchObject({ listeners: null, bubble: null });
    expect(backend.state.usage.captionTrialSecondsUsed).toBe(7);
  });

  test("the bubble's close button ends the run without a notice", async () => {
    const { adapters, getState } = await startBehindAnotherApp();

    adapters.capture.listeners.onEnd('user');

    expect(getState()).toMatchObject({ status: 'idle', endReason: null });
  });

  test('microphone captions end when the app leaves the foreground', async () => {
    const { adapters, getState } = await startCaptionTest('microphone');

    adapters.appState.setState({ isActive: false });

    expect(getState()).toMatchObject({ status: 'idle', endReason: 'backgrounded' });
  });

  test('sign-out ends the run and forgets its lines', async () => {
    const { services, adapters, playSentence, getState } = await startCaptionTest();
    await playSentence('hola');

    await services.session.clear();

    expect(getState()).toMatchObject({ status: 'idle', lines: [] });
    expect(adapters.capture.listeners).toBeNull();
  });

  test('deleting all data mid-run leaves no record', async () => {
    const { services, adapters, playSentence } = await startCaptionTest();
    await playSentence('hola');

    await services.dataDeletion.deleteAll();
    await flushPromises();

    expect(adapters.capture.listeners).toBeNull();
    expect(await adapters.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('stopping the services ends the capture', async () => {
    const { adapters, stopServices } = await startCaptionTest();

    stopServices();

    expect(adapters.capture.listeners).toBeNull();
  });
});

describe('the bubble', () => {
  test('shows the original and the translation over another app', async () => {
    const { adapters, playSentence } = await startBehindAnotherApp();

    await playSentence('hola');

    expect(adapters.capture.bubble).toMatchObject({ original: 'hola', text: '[en] hola', notice: null });
  });

  test('is hidden inside the app', async () => {
    const { adapters } = await startBehindAnotherApp();

    adapters.appState.setState({ isActive: true });

    expect(adapters.capture.bubble).toBeNull();
  });

  test('keeps the previous translation until the next one arrives', async () => {
    const { adapters, backend, playSentence } = await startBehindAnotherApp();
    await playSentence('uno');
    holdCalls(backend.routes, 'POST /translate');

    await playSentence('dos');

    expect(adapters.capture.bubble).toMatchObject({ original: 'dos', text: '[en] uno' });
  });

  test('shows the end of a long line, from a whole word', async () => {
    const { adapters, playSentence } = await startBehindAnotherApp();

    await playSentence(Array.from({ length: 20 }, (_, index) => `palabra${index}`).join(' '));

    expect(adapters.capture.bubble.original).toMatch(/^…palabra\d+ .{80,105}palabra19$/);
  });

  test('explains 9 s without sound, until sound arrives', async () => {
    const { adapters, playSilence, playSentence } = await startBehindAnotherApp();

    await playSilence(9);
    expect(adapters.capture.bubble.notice).toBe(OVERLAY_TEXTS.notices.no_sound);
    await playSentence('hola');

    expect(adapters.capture.bubble.notice).toBeNull();
  });

  test('says that the trial is over, until the user has returned to the app', async () => {
    const { adapters, playSilence } = await startBehindAnotherApp();

    await playSilence(300);
    expect(adapters.capture.bubble).toMatchObject({ notice: OVERLAY_TEXTS.notices.trial_over, opensAppOnTap: true });
    adapters.appState.setState({ isActive: true });
    adapters.appState.setState({ isActive: false });

    expect(adapters.capture.bubble).toBeNull();
  });
});
