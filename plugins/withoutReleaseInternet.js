const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

async function writeReleaseManifest(modConfig) {
  const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
  await mkdir(releaseDirectory, { recursive: true });
  await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return modConfig;
}

/** Removes INTERNET from release builds only, because development builds load from Metro. */
module.exports = function withoutReleaseInternet(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};
