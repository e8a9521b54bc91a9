import { BackendError } from '@test/backend/state';
import { createCaptionTest, flushPromises, startCaptionTest } from '@test/captionFixtures';

async function startWithSecondsUsed(captionTrialSecondsUsed: number) {
  const captionTest = await createCaptionTest();
  captionTest.backend.state.usage.captionTrialSecondsUsed = captionTrialSecondsUsed;
  await captionTest.services.usage.refresh();
  await captionTest.start();
  return captionTest;
}

const getSecondsLeft = ({ services }) => services.captionTrial.store.getState().secondsLeft;
const getServerSeconds = ({ backend }) => backend.state.usage.captionTrialSecondsUsed;

test('two runs stop after 300 cumulative seconds', async () => {
  const run = await startCaptionTest();
  await run.playSilence(120);
  run.services.captions.stop();
  await run.start();

  await run.playSilence(179);
  expect(run.getState().status).toBe('running');
  await run.playSilence(1);

  expect(run.getState()).toMatchObject({ status: 'idle', endReason: 'trial_over', isPaywallDue: true });
  expect(run.adapters.capture.listeners).toBeNull();
  expect(getServerSeconds(run)).toBe(300);
});

test('a used-up trial asks for no permission and captures nothing', async () => {
  const { adapters, getState } = await startWithSecondsUsed(300);

  expect(getState()).toMatchObject({ status: 'idle', isPaywallDue: true });
  expect(adapters.capture.permissions.microphone).toBe('undetermined');
});

test('the server gets a report every 15 s and at the end', async () => {
  const { services, backend, playSilence } = await startCaptionTest();

  await playSilence(34);
  services.captions.stop();
  await flushPromises();

  expect(backend.listRequests('POST /usage/captions').map(({ body }) => body.seconds)).toEqual([15, 30, 34]);
});

test('the seconds before a kill are reported at the next launch', async () => {
  const killedRun = await startCaptionTest();
  await killedRun.playSilence(22);

  const relaunch = await createCaptionTest(killedRun);
  await flushPromises();

  expect(getServerSeconds(relaunch)).toBe(22);
});

test('the seconds before a kill count at an offline launch', async () => {
  const killedRun = await startCaptionTest();
  await killedRun.playSilence(22);
  killedRun.adapters.network.setState({ isOnline: false });

  expect(getSecondsLeft(await createCaptionTest(killedRun))).toBe(278);
});

test('the device enforces the limit offline', async () => {
  const { adapters, playSilence, getState } = await startWithSecondsUsed(280);
  adapters.network.setState({ isOnline: false });

  await playSilence(30);

  expect(getState()).toMatchObject({ endReason: 'trial_over', elapsedSec: 20 });
});

test('seconds used offline are reported on reconnection', async () => {
  const run = await startCaptionTest();
  run.adapters.network.setState({ isOnline: false });
  await run.playSilence(20);
  run.services.captions.stop();
  await flushPromises();

  run.adapters.network.setState({ isOnline: true });
  await flushPromises();

  expect(getServerSeconds(run)).toBe(20);
});

test('a report whose response is lost counts once', async () => {
  const run = await startCaptionTest();
  const handleReport = run.backend.routes['POST /usage/captions'];
  run.backend.routes['POST /usage/captions'] = (...args) => {
    handleReport(...args);
    throw new BackendError(503, 'service_unavailable');
  };

  await run.playSilence(20);
  await run.services.usage.refresh();

  expect(getSecondsLeft(run)).toBe(280);
});

test('a trial used up on another device ends the run at the next report', async () => {
  const { backend, playSilence, getState } = await startCaptionTest();
  backend.state.usage.captionTrialSecondsUsed = 300;

  await playSilence(15);

  expect(getState().endReason).toBe('trial_over');
});

test('a translation refused with 402 ends the run', async () => {
  const { backend, playSentence, getState } = await startCaptionTest();
  backend.state.usage.captionTrialSecondsUsed = 300;
  backend.failOnce('POST /translate', new BackendError(402, 'caption_trial_exhausted'));

  await playSentence('hola');

  expect(getState().endReason).toBe('trial_over');
});

test('Pro runs past 300 s and reports nothing', async () => {
  const { services, backend, playSilence, getState } = await startCaptionTest();
  await services.session.updateUser(async () => ({ ...backend.state.user, plan: 'pro' }));

  await playSilence(310);

  expect(getState().status).toBe('running');
  expect(backend.listRequests('POST /usage/captions')).toEqual([]);
});
