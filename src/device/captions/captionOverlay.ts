import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';

import type { CaptionOverlay } from '@/types/adapters/captions';

import { CAPTURE_TASK_KEY, type CaptionOverlayModule } from '../../../modules/caption-overlay';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createCaptionOverlay(nativeModule: CaptionOverlayModule): CaptionOverlay {
  // The task only keeps JavaScript timers running behind other apps. The module finishes it when the capture ends.
  AppRegistry.registerHeadlessTask(CAPTURE_TASK_KEY, () => () => new Promise(() => undefined));

  return {
    hasPermission: () => nativeModule.canDrawOverlays(),
    async requestPermission() {
      await nativeModule.openOverlaySettings();
      return nativeModule.canDrawOverlays();
    },
    async startCapture(labels, { onSamples, onEnd }) {
      // A denial only hides the notification and its Stop action.
      if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      }
      const subscriptions = [
        nativeModule.addListener('onSamples', ({ bytes }) => onSamples(new Int16Array(bytes.slice().buffer))),
        nativeModule.addListener('onCaptureEnd', ({ cause }) => onEnd(cause)),
      ];
      function stopCapture(): void {
        subscriptions.forEach((subscription) => subscription.remove());
        nativeModule.stopCapture().catch(logNativeError);
      }

      let hasStarted = false;
      try {
        hasStarted = await nativeModule.startCapture(labels);
        return hasStarted ? stopCapture : null;
      } finally {
        if (!hasStarted) stopCapture();
      }
    },
    setBubble: (content) => void nativeModule.setBubble(content).catch(logNativeError),
  };
}

function logNativeError(error: unknown): void {
  console.warn('A call to the CaptionOverlay module failed.', error);
}
