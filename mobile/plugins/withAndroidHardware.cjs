const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The camera permission would otherwise exclude a tablet that has no rear camera. */
function makeCameraOptional({ manifest }) {
  manifest['uses-feature'] = CAMERA_FEATURES.map((name) => ({
    $: { 'android:name': name, 'android:required': 'false' },
  }));
}

/** Up to Android 9 (API 28), expo-image-picker opens the camera only with the storage permission. */
function limitStoragePermission({ manifest }) {
  const otherPermissions = manifest['uses-permission'].filter(
    ({ $ }) => $['android:name'] !== STORAGE_PERMISSION,
  );
  const attributes = {
    'android:name': STORAGE_PERMISSION,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
}

/** A Bluetooth or USB scanner can change the `navigation` configuration, which would restart the activity. */
function handleScannerConnection(androidManifest) {
  const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);
  const configChanges = new Set(activity['android:configChanges'].split('|')).add('navigation');
  activity['android:configChanges'] = [...configChanges].join('|');
}

module.exports = function withAndroidHardware(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    makeCameraOptional(manifestConfig.modResults);
    limitStoragePermission(manifestConfig.modResults);
    handleScannerConnection(manifestConfig.modResults);
    return manifestConfig;
  });
};
