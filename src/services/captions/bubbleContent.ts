import type { BubbleContent, NotificationLabels } from '@/types/adapters/captions';

import type { CaptionLine, CaptionState, CaptionWarning } from './captionState';

/** About three lines of the bubble. A longer text shows its end. */
const MAX_TEXT_LENGTH = 110;
const ELLIPSIS = '…';

type FinalNotice = 'trial_over' | 'failed';

/** Everything that appears outside the app, in the user's language. */
export interface OverlayTexts {
  notification: NotificationLabels;
  close: string;
  notices: Record<CaptionWarning | FinalNotice | 'listening', string>;
}

/** Returns null when the bubble has nothing to say. */
export function getBubbleContent(state: CaptionState, texts: OverlayTexts): BubbleContent | null {
  const { status, source, lines, warning, endReason } = state;
  const emptyContent = { original: null, text: null, closeLabel: texts.close, opensAppOnTap: false };
  if (source !== 'apps') return null;
  if (endReason === 'trial_over' || endReason === 'failed') {
    return { ...emptyContent, notice: texts.notices[endReason], opensAppOnTap: true };
  }
  if (status !== 'running') return null;

  const line = lines.at(-1);
  if (!line || warning === 'no_sound') return { ...emptyContent, notice: texts.notices[warning ?? 'listening'] };
  return { ...emptyContent, ...selectLineTexts(line, lines.at(-2)), notice: warning && texts.notices[warning] };
}

/** The previous translation stays until the next one arrives, so that the reader has time to finish it. */
function selectLineTexts(line: CaptionLine, previousLine?: CaptionLine): Pick<BubbleContent, 'original' | 'text'> {
  const translation = line.translation ?? (line.isTranslating ? (previousLine?.translation ?? ELLIPSIS) : null);
  if (translation === null) return { original: null, text: truncateStart(line.original) };
  return { original: truncateStart(line.original), text: truncateStart(translation) };
}

function truncateStart(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TEXT_LENGTH) return text;
  const partialWord = /^\S{0,20}\s+/u;
  return ELLIPSIS + characters.slice(-MAX_TEXT_LENGTH).join('').replace(partialWord, '');
}
