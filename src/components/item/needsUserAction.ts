import type { ErrorCode, Failure } from '@/types/errors';

const USER_ACTION_CODES: readonly ErrorCode[] = [
  'charge_required',
  'minutes_exhausted',
  'question_language_mismatch',
  'rate_limited',
  'request_too_large',
  'unauthorized',
];

/** True when an immediate Retry fails again. The failure's own message then names the next step, and must be shown. */
export function needsUserAction({ code }: Failure): boolean {
  return USER_ACTION_CODES.includes(code);
}
