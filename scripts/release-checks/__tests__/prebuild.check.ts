import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { APP_DIRECTORY, runExpo, SCRATCH_DIRECTORY } from '../runExpo';

const EXTENSIONS = ['fdx', 'fountain', 'lantern'];
const UNCOPIED_PATHS = ['android', 'ios', 'dev', 'dist'].map(name =>
  path.join(APP_DIRECTORY, name),
);

function readOutput(relativePath) {
  return readFileSync(path.join(SCRATCH_DIRECTORY, relativePath), 'utf8');
}

beforeAll(() => {
  rmSync(SCRATCH_DIRECTORY, { recursive: true, force: true });
  cpSync(APP_DIRECTORY, SCRATCH_DIRECTORY, {
    recursive: true,
    filter: source => !UNCOPIED_PATHS.includes(source),
  });
  runExpo(['expo', 'prebuild', '--no-install'], SCRATCH_DIRECTORY);
  return () => rmSync(SCRATCH_DIRECTORY, { recursive: true });
});

describe('the generated Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  it('declares the widget', () => {
    expect(readManifest()).toMatch(/<receiver android:name="\.widget\.LastDraft"/);
  });

  it('handles fanoos:// links', () => {
    expect(readManifest()).toContain('<data android:scheme="fanoos"/>');
  });

  it.each(EXTENSIONS)('opens .%s files', extension => {
    expect(readManifest()).toContain(`android:pathPattern=".*\\\\.${extension}"`);
  });

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('blocks the %s permission', permission => {
    expect(readManifest()).toContain(
      `android:name="android.permission.${permission}" tools:node="remove"`,
    );
  });

  it('keeps the activity through a change of density', () => {
    expect(readManifest()).toMatch(/android:configChanges="[^"]*density/);
  });

  it('drops the URL of a relaunch before React Native reads it', () => {
    expect(readOutput('android/app/src/main/java/app/fanoos/writer/MainActivity.kt')).toMatch(
      /LAUNCHED_FROM_HISTORY.* intent\.data = null\s+super\.onCreate\(/,
    );
  });

  it('raises the size of the storage database', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=4096');
  });

  it.each([
    ['fullBackupContent', 'backup_rules'],
    ['dataExtractionRules', 'data_extraction_rules'],
  ])('backs up the scripts through %s', (attribute, resourceName) => {
    expect(readManifest()).toContain(`android:${attribute}="@xml/${resourceName}"`);
    expect(readOutput(`android/app/src/main/res/xml/${resourceName}.xml`)).toContain(
      '<include domain="file" path="recovery" />',
    );
  });

  it('links the posture module', () => {
    const resolution = runExpo([
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'android',
      '--json',
    ]);

    expect(resolution).toContain('app.fanoos.posture.DevicePostureModule');
  });
});

describe('the generated iOS project', () => {
  const readInfoPlist = () => readOutput('ios/Fanoos/Info.plist').replace(/>\s+</g, '><');

  it('handles fanoos:// links', () => {
    expect(readInfoPlist()).toContain(
      '<key>CFBundleURLSchemes</key><array><string>fanoos</string>',
    );
  });

  it.each(EXTENSIONS)('opens .%s files', extension => {
    expect(readInfoPlist()).toContain(
      `<key>public.filename-extension</key><array><string>${extension}</string>`,
    );
  });

  it('keeps storage inside the backup', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  it('does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });

  it.each(['en', 'ar', 'ru', 'es', 'fr', 'hi', 'pt-BR'])(
    'has the camera prompt in %s',
    language => {
      expect(readOutput(`ios/Fanoos/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
        'NSCameraUsageDescription',
      );
    },
  );
});
