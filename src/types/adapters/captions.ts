import type { Unsubscribe } from '../store';

export interface CaptureListeners {
  /** Mono PCM at `SAMPLE_RATE`, in blocks of any length. Silence arrives as samples too. */
  onSamples(samples: Int16Array): void;
  /** `user` is the bubble's close button or the notification's Stop. The capture's stop function does not call it. */
  onEnd(cause: 'user' | 'system'): void;
}

export interface PermissionGate {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt or settings page, and resolves to whether the permission is then granted. */
  requestPermission(): Promise<boolean>;
}

export interface Microphone extends PermissionGate {
  /** Resolves to the function that stops the capture. */
  startCapture(listeners: CaptureListeners): Promise<Unsubscribe>;
}

export interface NotificationLabels {
  title: string;
  message: string;
  stop: string;
}

export interface BubbleContent {
  /** The small line above `text`. */
  original: string | null;
  text: string | null;
  notice: string | null;
  closeLabel: string;
  opensAppOnTap: boolean;
}

/** Captures the playback of other apps and draws over them. Capturing also needs the microphone's permission. */
export interface CaptionOverlay extends PermissionGate {
  /** Asks for the system's consent. Resolves to the function that stops the capture, or to null when it is declined. */
  startCapture(labels: NotificationLabels, listeners: CaptureListeners): Promise<Unsubscribe | null>;
  /** Null hides the bubble. It is independent of the capture, so that it can say why one ended. */
  setBubble(content: BubbleContent | null): void;
}

export interface CaptionAdapters {
  microphone: Microphone;
  /** Null on iOS and before Android 10. */
  captionOverlay: CaptionOverlay | null;
}
