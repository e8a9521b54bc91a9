export type CaptionSource = 'apps' | 'microphone';
export type CaptionPermission = 'microphone' | 'overlay';

/** A condition that the run continues through. */
export type CaptionWarning = 'no_sound' | 'offline' | 'translation_unavailable';

/** Why a run did not start, or ended without the user stopping it. */
export type CaptionEndReason =
  `${CaptionPermission}_denied` | 'capture_declined' | 'interrupted' | 'backgrounded' | 'failed' | 'trial_over';

/** The speech between two pauses. Its text is replaced as more of it is heard. */
export interface CaptionLine {
  id: number;
  original: string;
  /** While `isTranslating`, this is the translation of an earlier, shorter `original`. */
  translation: string | null;
  isTranslating: boolean;
}

export interface CaptionState {
  status: 'idle' | 'starting' | 'running';
  /** The source of the current or last run. */
  source: CaptionSource;
  /** The newest lines of the current or last run, oldest first. */
  lines: CaptionLine[];
  elapsedSec: number;
  warning: CaptionWarning | null;
  endReason: CaptionEndReason | null;
  /** True from the end of the trial until the Paywall has been opened for it. */
  isPaywallDue: boolean;
}

export const INITIAL_CAPTION_STATE: CaptionState = {
  status: 'idle',
  source: 'apps',
  lines: [],
  elapsedSec: 0,
  warning: null,
  endReason: null,
  isPaywallDue: false,
};
