import { createHash } from 'node:crypto';

import { createTestServices } from '@test/createTestServices';

import { AppError } from '@/lib/appError';

import { suggestQuality } from './modelCatalog';
import { loadModelService } from './modelService';

const MODEL_CONTENT = new Uint8Array(1000).fill(7);
const MODEL_SHA256 = createHash('sha256').update(MODEL_CONTENT).digest('hex');
const MODEL_URL = 'https://api.example.org/models/balanced';

async function setUp() {
  const device = await createTestServices();
  const { files } = device.adapters;
  const { models } = device.services;
  device.backend.routes['GET /models'] = () => ({
    models: [{ quality: 'balanced', bytes: MODEL_CONTENT.length, sha256: MODEL_SHA256 }],
  });
  files.contents.set(MODEL_URL, MODEL_CONTENT);
  return { device, files, models, getBalanced: () => models.store.getState().balanced };
}

async function setUpWithBalancedActive() {
  const context = await setUp();
  await context.models.download('balanced');
  await context.models.activate('balanced');
  return context;
}

function interruptNextDownload(files, receivedBytes) {
  jest.spyOn(files, 'downloadFile').mockImplementationOnce(async ({ path }) => {
    files.contents.set(files.getUri(`${path}.partial`), MODEL_CONTENT.slice(0, receivedBytes));
    throw new AppError('offline', 'The connection was reset.');
  });
}

const relaunch = (device) => loadModelService(device.services);

it('starts on the bundled model', async () => {
  const { models } = await setUp();
  expect(models.getActiveModel()).toEqual({ quality: 'fast', uri: null });
});

it('passes through downloading and verifying to installed', async () => {
  const { models } = await setUp();
  const statuses = new Set();
  models.store.subscribe(({ balanced }) => statuses.add(balanced.status));

  await models.download('balanced');

  expect([...statuses]).toEqual(['downloading', 'verifying', 'installed']);
});

it('finds the active model after the container path changes', async () => {
  const { device, files } = await setUpWithBalancedActive();
  files.documentDirectory = 'file:///updated/';
  files.contents.set('file:///updated/models/balanced/model.bin', MODEL_CONTENT);

  const models = await relaunch(device);

  expect(models.getActiveModel()).toEqual({ quality: 'balanced', uri: 'file:///updated/models/balanced/model.bin' });
});

it('starts on Fast when the file of the active model is gone', async () => {
  const { device, files } = await setUpWithBalancedActive();
  await files.deletePath('models');
  expect((await relaunch(device)).getActiveModel().quality).toBe('fast');
});

it.each([
  [1199, 'absent', 'not_enough_storage'],
  [1200, 'installed', undefined],
])('with %d free bytes for a model of 1000 ends as %s', async (freeBytes, status, failureCode) => {
  const { files, models, getBalanced } = await setUp();
  files.freeBytes = freeBytes;

  await models.download('balanced');

  expect([getBalanced().status, getBalanced().failure?.code]).toEqual([status, failureCode]);
});

it('discards a download with the wrong SHA-256', async () => {
  const { files, models, getBalanced } = await setUp();
  files.contents.set(MODEL_URL, new Uint8Array(1000));

  await models.download('balanced');

  expect(getBalanced()).toMatchObject({ status: 'absent', failure: { code: 'download_corrupt' } });
  expect(await files.listFiles('models')).toEqual([]);
});

it('shows an interrupted download as paused after a relaunch', async () => {
  const { device, files, models } = await setUp();
  interruptNextDownload(files, 400);
  await models.download('balanced');

  const { balanced } = (await relaunch(device)).store.getState();

  expect(balanced).toEqual({ status: 'paused', bytes: 1000, receivedBytes: 400, failure: null });
});

it('continues an interrupted download when the connection returns', async () => {
  const { device, files, models, getBalanced } = await setUp();
  device.services.startSpeechServices();
  interruptNextDownload(files, 400);
  await models.download('balanced');

  device.adapters.network.setState({ isOnline: true });

  expect(getBalanced().status).toBe('downloading');
});

it('counts received bytes towards the space that a resumed download needs', async () => {
  const { files, models, getBalanced } = await setUp();
  interruptNextDownload(files, 200);
  await models.download('balanced');
  files.freeBytes = 1000;

  await models.download('balanced');

  expect(getBalanced().status).toBe('installed');
});

it('drops the partial download of another version', async () => {
  const { files, models } = await setUp();
  files.contents.set(files.getUri('models/balanced/0123.download.partial'), new Uint8Array(10));

  await models.download('balanced');

  expect(await files.listFiles('models')).toEqual([{ path: 'models/balanced/model.bin', bytes: 1000 }]);
});

it('cancels a download without a failure', async () => {
  const { models, getBalanced } = await setUp();

  await Promise.all([models.download('balanced'), models.delete('balanced')]);

  expect(getBalanced()).toMatchObject({ status: 'absent', failure: null });
});

it('reports that it is offline', async () => {
  const { device, models, getBalanced } = await setUp();
  device.adapters.network.setState({ isOnline: false });

  await models.download('balanced');

  expect(getBalanced()).toMatchObject({ status: 'absent', failure: { code: 'offline' } });
});

it('does not activate a model that is not installed', async () => {
  const { models } = await setUp();
  await models.activate('accurate');
  expect(models.getActiveModel().quality).toBe('fast');
});

it('activates Fast when the active model is deleted', async () => {
  const { models } = await setUpWithBalancedActive();
  await models.delete('balanced');
  expect(models.getActiveModel().quality).toBe('fast');
});

it('switches to Fast when storage refuses the write', async () => {
  const { device, models } = await setUpWithBalancedActive();
  jest.spyOn(device.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await models.activate('fast');

  expect(models.getActiveModel().quality).toBe('fast');
});

it('deletes every model file', async () => {
  const { files, models } = await setUpWithBalancedActive();
  await models.deleteAll();
  expect(await files.listFiles('models')).toEqual([]);
});

it.each([
  ['en', 'fast', null],
  ['sv', 'fast', 'balanced'],
  ['sv', 'balanced', null],
  ['hi', 'balanced', 'accurate'],
  ['hi', 'accurate', null],
])('for %s on %s suggests %s', (lang, quality, expectedQuality) => {
  expect(suggestQuality(lang, quality)).toBe(expectedQuality);
});
