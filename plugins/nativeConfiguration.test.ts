/** Runs `expo prebuild` on a copy of the configuration and checks the native projects. */
import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const COPIED_PATHS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

let projectDirectory: string;

function runNodeScript(modulePath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...scriptArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest(buildType: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src', buildType, 'AndroidManifest.xml'),
  );
}

async function listPermissions(buildType: string, status: 'requested' | 'removed') {
  const { manifest } = await readManifest(buildType);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (status === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main')).$;
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'cedar-prebuild-'));
  for (const copiedPath of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, copiedPath), path.join(projectDirectory, copiedPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  it('removes the network, overlay and microphone permissions that libraries add', async () => {
    expect(await listPermissions('main', 'removed')).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('requests only storage and vibration in its own manifest', async () => {
    expect(await listPermissions('main', 'requested')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (buildType) => {
    expect(await listPermissions(buildType, 'requested')).toContain('INTERNET');
  });

  it('disables backups', async () => {
    expect(await readApplicationAttributes()).toMatchObject({ 'android:allowBackup': 'false' });
  });

  it('references the data extraction rules', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

    const rules = await XML.parseXMLAsync(
      readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    expect(rules).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }],
    );
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });
});

describe('the iOS project', () => {
  it('asks only for the camera and the photo library', () => {
    const usageKeys = readProjectFile('ios/Cedar/Info.plist').match(/NS\w+UsageDescription/g);

    expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('does not expose the documents directory to other apps', () => {
    expect(readProjectFile('ios/Cedar/Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  it('declares no tracking', () => {
    expect(readProjectFile('ios/Cedar/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  it('links the module that excludes the documents directory from backups', () => {
    const output = runNodeScript('expo/bin/autolinking', ['resolve', '-p', 'apple', '--json']);

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['CloudBackup'],
        modules: [expect.objectContaining({ class: 'CloudBackup::CloudBackupModule' })],
      }),
    );
  });
});
