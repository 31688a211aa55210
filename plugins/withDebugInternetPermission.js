const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** app.json blocks the INTERNET permission, but a debug build needs it to reach Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
