import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { AppError, toFailure } from '@/lib/appError';
import type { ApiSchemas } from '@/types/api';
import { QUALITIES, type DownloadableQuality, type ModelSource, type ModelState, type Quality } from '@/types/model';
import type { ReadonlyStore } from '@/types/store';

import type { CoreServices } from '../../core';
import { installModel } from './installModel';
import { DEFAULT_MODEL_BYTES, DOWNLOADABLE_QUALITIES } from './modelCatalog';
import { getModelDirectory, getModelPath, readModelState } from './modelFiles';

const RECORD_ID = 'device';

const recordSchema = z.object({
  activeQuality: z.enum(QUALITIES),
  balancedBytes: z.number(),
  accurateBytes: z.number(),
});

export type ModelsState = { activeQuality: Quality } & Record<Quality, ModelState>;

export interface ModelService {
  store: ReadonlyStore<ModelsState>;
  getActiveModel(): ModelSource;
  /** Takes the sizes from the server. */
  refreshSizes(): Promise<void>;
  /** Starts or continues a download. A failure is published in the store, not thrown. */
  download(quality: DownloadableQuality): Promise<void>;
  /** Continues the downloads that lost their connection since launch, as happens when iOS suspends the app. */
  resumeInterruptedDownloads(): Promise<void>;
  /** Has no effect for a model that is not installed. */
  activate(quality: Quality): Promise<void>;
  /** Cancels a running download and deletes the model's files. Deleting the active model activates Fast. */
  delete(quality: DownloadableQuality): Promise<void>;
  deleteAll(): Promise<void>;
}

export async function loadModelService(core: CoreServices): Promise<ModelService> {
  const { files, logError } = core.adapters;
  const table = core.records.openTable('models', recordSchema);
  const downloads = new Map<DownloadableQuality, { controller: AbortController; completion: Promise<void> }>();

  const record = await table.get(RECORD_ID);
  const initialModels = {
    fast: { status: 'installed', bytes: DEFAULT_MODEL_BYTES.fast, receivedBytes: 0, failure: null },
    balanced: await readModelState(files, 'balanced', record?.balancedBytes),
    accurate: await readModelState(files, 'accurate', record?.accurateBytes),
  } satisfies Record<Quality, ModelState>;
  const storedQuality = record?.activeQuality ?? 'fast';
  const store = createStore<ModelsState>(() => ({
    ...initialModels,
    activeQuality: initialModels[storedQuality].status === 'installed' ? storedQuality : 'fast',
  }));

  function updateModel(quality: Quality, changes: Partial<ModelState>): void {
    store.setState((state) => ({ [quality]: { ...state[quality], ...changes } }));
  }

  /** A failed write is only logged, because switching to Fast must succeed on a full disk too. */
  async function saveRecord(): Promise<void> {
    const { activeQuality, balanced, accurate } = store.getState();
    await table
      .put(RECORD_ID, { activeQuality, balancedBytes: balanced.bytes, accurateBytes: accurate.bytes })
      .catch((error: unknown) => logError('The model record could not be saved.', error));
  }

  async function fetchModelList(): Promise<ApiSchemas['ModelFile'][]> {
    const { models } = await core.api.listModels();
    for (const { quality, bytes } of models) {
      if (store.getState()[quality].status !== 'installed') updateModel(quality, { bytes });
    }
    await saveRecord();
    return models;
  }

  async function runDownload(quality: DownloadableQuality, signal: AbortSignal): Promise<void> {
    updateModel(quality, { status: 'downloading', failure: null });
    let failure: ModelState['failure'] = null;
    try {
      const modelFile = (await fetchModelList()).find((model) => model.quality === quality);
      if (!modelFile) throw new AppError('not_found', `The server lists no model ${quality}.`);
      await installModel(core, modelFile, signal, (changes) => updateModel(quality, changes));
    } catch (error) {
      failure = toFailure(error);
    }
    if (signal.aborted) return;
    updateModel(quality, { ...(await readModelState(files, quality, store.getState()[quality].bytes)), failure });
  }

  async function startDownload(quality: DownloadableQuality): Promise<void> {
    if (downloads.has(quality) || store.getState()[quality].status === 'installed') return;
    const controller = new AbortController();
    const completion = runDownload(quality, controller.signal).finally(() => downloads.delete(quality));
    downloads.set(quality, { controller, completion });
    await completion;
  }

  async function activate(quality: Quality): Promise<void> {
    if (store.getState()[quality].status !== 'installed') return;
    store.setState({ activeQuality: quality });
    await saveRecord();
  }

  async function deleteModel(quality: DownloadableQuality): Promise<void> {
    if (store.getState().activeQuality === quality) await activate('fast');
    const download = downloads.get(quality);
    download?.controller.abort();
    await download?.completion;
    await files.deletePath(getModelDirectory(quality));
    updateModel(quality, { status: 'absent', receivedBytes: 0, failure: null });
  }

  return {
    store,
    getActiveModel() {
      const quality = store.getState().activeQuality;
      return { quality, uri: quality === 'fast' ? null : files.getUri(getModelPath(quality)) };
    },
    refreshSizes: async () => void (await fetchModelList()),
    download: startDownload,
    async resumeInterruptedDownloads() {
      const isInterrupted = ({ status, failure }: ModelState): boolean =>
        status === 'paused' && failure?.code === 'offline';
      const qualities = DOWNLOADABLE_QUALITIES.filter((quality) => isInterrupted(store.getState()[quality]));
      await Promise.all(qualities.map(startDownload));
    },
    activate,
    delete: deleteModel,
    async deleteAll() {
      await Promise.all(DOWNLOADABLE_QUALITIES.map(deleteModel));
      await table.delete(RECORD_ID);
    },
  };
}
