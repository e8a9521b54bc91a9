import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'net.siteed.audiostudio.AudioRecordingService';

/** Removes audio-studio's microphone foreground service from the merged manifest. The app only decodes with it. */
const withoutRecordingService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    const removal = { 'android:name': SERVICE_NAME, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: removal }];
    return manifestConfig;
  });

export default withoutRecordingService;
