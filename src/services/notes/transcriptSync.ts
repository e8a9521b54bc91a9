import { AppError, hasErrorCode } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import { collapseWhitespace } from '@/lib/text';
import { getChargeMinutes } from '@/lib/time';
import type { ApiSchemas } from '@/types/api';
import type { Item } from '@/types/item';
import { MAX_SEGMENT_LENGTH } from '@/types/notes';

import type { AccountServices } from '../account';
import type { CoreServices } from '../core';

/** ISO 639 code for an undetermined language. */
const UNDETERMINED_LANG = 'und';
/** The server can lack both the item and its charge. */
const MAX_RECOVERY_COUNT = 2;

export interface Generated<Result> {
  result: Result;
  /** The version of the transcript that the server had when `result` was requested. */
  transcriptVersion: number;
}

/** Keeps the server's copy of a transcript equal to the device's, which is the source of truth. */
export interface TranscriptSync {
  /**
   * Settles the item's charge and uploads its transcript as needed, then calls `generate`.
   * Throws `charge_required` when the server has lost a free user's charge.
   */
  runGeneration<Result>(itemId: string, generate: () => Promise<Result>): Promise<Generated<Result>>;
  /** Allows the item's next generation to charge its minutes again, if the server still lacks the charge. */
  allowNewCharge(itemId: string): void;
  /** Stores a correction. Throws `invalid_request` when `text` is blank or exceeds `MAX_SEGMENT_LENGTH`. */
  editSegment(itemId: string, segmentId: number, text: string): Promise<void>;
}

export function createTranscriptSync(dependencies: CoreServices & AccountServices): TranscriptSync {
  const { api, entitlement, items, segments, usage } = dependencies;
  // Serializes edits and reads, so that an upload never pairs a new version with old text.
  const enqueue = createSerialQueue();
  const chargeableItemIds = new Set<string>();

  function requireItem(itemId: string): Item {
    const item = items.get(itemId);
    if (!item) throw new AppError('cancelled', `Item ${itemId} was deleted.`);
    return item;
  }

  async function readTranscript(itemId: string): Promise<Required<ApiSchemas['Transcript']>> {
    const { title, durationSec, sourceLang, transcriptVersion } = requireItem(itemId);
    return {
      title,
      durationSec,
      sourceLang: sourceLang ?? UNDETERMINED_LANG,
      transcriptVersion,
      segments: (await segments.list(itemId)).map(({ startMs, endMs, text }) => ({ startMs, endMs, text })),
    };
  }

  async function uploadTranscript(itemId: string): Promise<void> {
    const transcript = await enqueue(() => readTranscript(itemId));
    await api.putTranscript(itemId, transcript);
    await items.update(itemId, { uploadedTranscriptVersion: transcript.transcriptVersion });
  }

  async function requestGeneration<Result>(
    itemId: string,
    generate: () => Promise<Result>,
  ): Promise<Generated<Result>> {
    const item = requireItem(itemId);
    if (item.transcriptVersion > item.uploadedTranscriptVersion) await uploadTranscript(itemId);
    const transcriptVersion = requireItem(itemId).uploadedTranscriptVersion;
    return { result: await generate(), transcriptVersion };
  }

  /** Uses a new attempt: the device has the lost one as confirmed, and would not send it again. */
  async function restoreCharge(itemId: string): Promise<void> {
    const { durationSec, chargeAttempt } = requireItem(itemId);
    await usage.charge({ itemId, minutes: getChargeMinutes(durationSec), attempt: chargeAttempt });
    await items.update(itemId, { chargeAttempt: chargeAttempt + 1 });
  }

  /** Prepares a new upload when `error` shows that the server's state differs from the device's. Rethrows any other. */
  async function recoverServerState(itemId: string, error: unknown, canCharge: boolean): Promise<void> {
    if (hasErrorCode(error, 'transcript_outdated')) {
      const serverItem = await api.getItem(itemId);
      await items.update(itemId, { transcriptVersion: serverItem.transcriptVersion + 1 });
    } else if (hasErrorCode(error, 'not_found')) {
      await items.update(itemId, { uploadedTranscriptVersion: 0 });
    } else if (hasErrorCode(error, 'charge_required') && canCharge) {
      await restoreCharge(itemId);
    } else {
      throw error;
    }
  }

  return {
    allowNewCharge: (itemId) => void chargeableItemIds.add(itemId),
    async runGeneration(itemId, generate) {
      const canCharge = chargeableItemIds.delete(itemId) || entitlement.store.getState().isPro;
      await usage.settleCharge(itemId);
      for (let recoveryCount = 0; recoveryCount < MAX_RECOVERY_COUNT; recoveryCount++) {
        try {
          return await requestGeneration(itemId, generate);
        } catch (error) {
          await recoverServerState(itemId, error, canCharge);
        }
      }
      return requestGeneration(itemId, generate);
    },
    async editSegment(itemId, segmentId, text) {
      const cleanText = collapseWhitespace(text);
      if (cleanText === '' || cleanText.length > MAX_SEGMENT_LENGTH) {
        const message = `text has ${cleanText.length} characters; expected 1 to ${MAX_SEGMENT_LENGTH}.`;
        throw new AppError('invalid_request', message);
      }
      await enqueue(async () => {
        // The version is stored first: a process kill between the writes costs one upload instead of losing the edit.
        await items.update(itemId, (item) => ({ transcriptVersion: item.transcriptVersion + 1 }));
        await segments.updateText(itemId, segmentId, cleanText);
      });
    },
  };
}
