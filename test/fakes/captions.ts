import type {
  BubbleContent,
  CaptionAdapters,
  CaptionOverlay,
  CaptureListeners,
  PermissionGate,
} from '@/types/adapters/captions';
import type { Unsubscribe } from '@/types/store';

/** `undetermined` is granted on request. */
export type FakePermission = 'undetermined' | 'granted' | 'denied';

export interface FakeCaptionAdapters extends CaptionAdapters {
  captionOverlay: CaptionOverlay;
  /** The system's side of a capture. Tests set its answers and call its listeners. */
  capture: {
    permissions: Record<'microphone' | 'overlay', FakePermission>;
    isConsentDeclined: boolean;
    /** Null while nothing is captured. */
    listeners: CaptureListeners | null;
    bubble: BubbleContent | null;
  };
}

export function createFakePermissionGate(getStatus: () => FakePermission, grant: () => void): PermissionGate {
  return {
    hasPermission: async () => getStatus() === 'granted',
    async requestPermission() {
      if (getStatus() === 'undetermined') grant();
      return getStatus() === 'granted';
    },
  };
}

export function createFakeCaptionAdapters(): FakeCaptionAdapters {
  const capture: FakeCaptionAdapters['capture'] = {
    permissions: { microphone: 'undetermined', overlay: 'undetermined' },
    isConsentDeclined: false,
    listeners: null,
    bubble: null,
  };
  const createGate = (name: keyof typeof capture.permissions): PermissionGate =>
    createFakePermissionGate(
      () => capture.permissions[name],
      () => (capture.permissions[name] = 'granted'),
    );

  async function startCapture(listeners: CaptureListeners): Promise<Unsubscribe> {
    capture.listeners = listeners;
    return () => (capture.listeners = null);
  }

  return {
    capture,
    microphone: { ...createGate('microphone'), startCapture },
    captionOverlay: {
      ...createGate('overlay'),
      startCapture: async (_labels, listeners) => (capture.isConsentDeclined ? null : startCapture(listeners)),
      setBubble: (content) => void (capture.bubble = content),
    },
  };
}
