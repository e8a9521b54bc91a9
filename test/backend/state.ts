import type { ApiSchemas } from '@/types/api';

export interface Charge {
  itemId: string;
  attempt: number;
  minutes: number;
  state: 'open' | 'final' | 'refunded';
}

/** What the fake backend stores. Tests read it and set it directly. */
export interface BackendState {
  user: ApiSchemas['User'];
  token: string;
  usage: ApiSchemas['Usage'];
  charges: Charge[];
  captionSecondsByRunId: Map<string, number>;
  items: Map<string, ApiSchemas['Item']>;
  transcripts: Map<string, ApiSchemas['Transcript']>;
}

export function createBackendState(): BackendState {
  return {
    user: {
      id: '00000000-0000-4000-8000-000000000001',
      isGuest: true,
      plan: 'free',
      createdAt: new Date().toISOString(),
    },
    token: 'guest-token',
    usage: {
      minutesUsed: 0,
      minutesLimit: 60,
      resetsAt: new Date(new Date().setHours(24, 0, 0, 0)).toISOString(),
      captionTrialSecondsUsed: 0,
      captionTrialSecondsLimit: 300,
    },
    charges: [],
    captionSecondsByRunId: new Map(),
    items: new Map(),
    transcripts: new Map(),
  };
}

export class BackendError extends Error {
  readonly status: number;
  readonly body: ApiSchemas['Error'];

  constructor(status: number, code: ApiSchemas['ErrorCode'], reason?: ApiSchemas['LinkFailureReason']) {
    super(`The fake backend returned ${status} ${code}.`);
    this.status = status;
    this.body = { code, message: this.message, reason };
  }
}
