import type { ErrorCode, Failure, LinkFailureReason } from '@/types/errors';

/** An error with a stable `code`. Its message is technical and is never shown to the user. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly reason?: LinkFailureReason;

  constructor(code: ErrorCode, message: string, options: { reason?: LinkFailureReason; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.reason = options.reason;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof AppError ? { code: error.code, reason: error.reason } : { code: 'unexpected' };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Throws `cancelled`. React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The signal was aborted.');
}
