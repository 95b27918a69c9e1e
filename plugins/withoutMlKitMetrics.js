const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** Without these, Google's transport library has no backend to send to and no way to schedule. */
const COMPONENTS_BY_ELEMENT = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/**
 * ML Kit reports usage metrics to Google and has no setting against it, so this removes the
 * components that send them from the merged Android manifest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [element, components] of Object.entries(COMPONENTS_BY_ELEMENT)) {
      const names = components.map((component) => `${TRANSPORT_PACKAGE}.${component}`);
      application[element] = [
        ...(application[element] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return manifestConfig;
  });
};
