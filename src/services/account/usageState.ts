import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import type { ApiSchemas } from '@/types/api';

export const usageStateSchema = z.object({
  minutesUsed: z.number(),
  minutesLimit: z.number(),
  resetsAt: z.number(),
  captionTrialSecondsUsed: z.number(),
  captionTrialSecondsLimit: z.number(),
});

export type UsageState = z.infer<typeof usageStateSchema>;

/** The usage until the server first reports one. */
export const INITIAL_USAGE: UsageState = {
  minutesUsed: 0,
  minutesLimit: 60,
  resetsAt: 0,
  captionTrialSecondsUsed: 0,
  captionTrialSecondsLimit: 300,
};

export const chargeRecordSchema = z.object({
  itemId: z.string(),
  attempt: z.number(),
  minutes: z.number(),
  /** `unsent` was accepted offline. `refused` got 402 when it was sent later. `refunding` has an unsent refund. */
  status: z.enum(['unsent', 'refused', 'confirmed', 'refunding']),
  /** The `resetsAt` of the server's count that includes this charge. */
  countedUntil: z.number().nullable(),
});

export type ChargeRecord = z.infer<typeof chargeRecordSchema>;

export function toUsageState(apiUsage: ApiSchemas['Usage'], now: number): UsageState {
  const resetsAt = Date.parse(apiUsage.resetsAt);
  // With the phone's clock set ahead, the server's reset time would discard a count that still applies.
  return { ...apiUsage, resetsAt: resetsAt > now ? resetsAt : getNextMidnight(now) };
}

/** An unsent charge counts across midnight, because the server applies it to the day on which it arrives. */
export function computeUsage(serverUsage: UsageState, charges: ChargeRecord[], now: number): UsageState {
  const isCurrent = now < serverUsage.resetsAt;
  const refundedMinutes = sumMinutes(
    charges.filter((charge) => charge.status === 'refunding' && charge.countedUntil === serverUsage.resetsAt),
  );
  const serverMinutes = isCurrent ? Math.max(0, serverUsage.minutesUsed - refundedMinutes) : 0;
  return {
    ...serverUsage,
    minutesUsed: serverMinutes + sumMinutes(charges.filter((charge) => charge.status === 'unsent')),
    resetsAt: isCurrent ? serverUsage.resetsAt : getNextMidnight(now),
  };
}

export function getMinutesLeft({ minutesUsed, minutesLimit }: UsageState): number {
  return Math.max(0, minutesLimit - minutesUsed);
}

function sumMinutes(charges: ChargeRecord[]): number {
  return charges.reduce((sum, charge) => sum + charge.minutes, 0);
}

function getNextMidnight(now: number): number {
  return startOfDay(addDays(now, 1)).getTime();
}
