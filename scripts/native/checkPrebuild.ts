/** Generates both native projects in a temporary copy and checks what they declare. */
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { REPOSITORY_DIRECTORY, runCommand } from '../commandLine';
import { reportResults } from './reportResults';
import { runExpoProgram } from './runExpoProgram';
import { withTemporaryDirectory } from '../withTemporaryDirectory';

const UNCOPIED_ENTRIES = ['.cache', '.git', 'android', 'dev', 'ios', 'node_modules', 'test'];
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];

function copyProject(projectDirectory: string): void {
  cpSync(REPOSITORY_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !UNCOPIED_ENTRIES.includes(path.relative(REPOSITORY_DIRECTORY, source)),
  });
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

/** An entry with `tools:node="remove"` blocks a permission and does not match. */
function getRequestedPermissions(manifest: string): string[] {
  const entries = manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"\s*\/>/g);
  return [...entries].map(([, name]) => name!).sort();
}

function getLinkedModules(projectDirectory: string, platform: 'android' | 'ios'): string {
  return ['resolve', 'react-native-config']
    .map((command) => [command, '--platform', platform, '--json'])
    .map((args) => runExpoProgram('expo-modules-autolinking', args, projectDirectory))
    .join('\n');
}

function checkAndroidProject(projectDirectory: string): Record<string, boolean> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');
  const properties = readText(projectDirectory, 'android/gradle.properties');
  const linkedModules = getLinkedModules(projectDirectory, 'android');
  return {
    [`requests only ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`]: isDeepStrictEqual(
      getRequestedPermissions(manifest),
      EXPECTED_ANDROID_PERMISSIONS,
    ),
    'blocks the microphone permission': /RECORD_AUDIO" tools:node="remove"/.test(manifest),
    'blocks network access in a release build': /INTERNET" tools:node="remove"/.test(
      readText(projectDirectory, 'android/app/src/release/AndroidManifest.xml'),
    ),
    'declares no foreground service': !manifest.includes('foregroundServiceType'),
    'turns backup off': manifest.includes('android:allowBackup="false"'),
    'turns device transfer off':
      manifest.includes('android:dataExtractionRules="@xml/data_extraction_rules"') &&
      readText(mainDirectory, 'res/xml/data_extraction_rules.xml').includes('<device-transfer>'),
    'stays in portrait on large displays':
      manifest.includes('android:screenOrientation="portrait"') &&
      manifest.includes('ALLOW_RESTRICTED_RESIZABILITY" android:value="true"'),
    'sets minSdkVersion 26': /^android\.minSdkVersion=26$/m.test(properties),
    'raises the AsyncStorage size limit': /^AsyncStorage_db_size_in_MB=\d+$/m.test(properties),
    'links the call observer': linkedModules.includes('CallObserverModule'),
    'compiles the patched expo-speech': linkedModules.includes('"buildFromSource":["expo-speech"]'),
    'links the Wear OS module': linkedModules.includes('wear-link'),
    'omits the iOS watch library': !linkedModules.includes('react-native-watch-connectivity'),
  };
}

function checkIosProject(projectDirectory: string): Record<string, boolean> {
  const appDirectory = path.join(projectDirectory, 'ios/Senbon');
  const infoPlist = readText(appDirectory, 'Info.plist');
  const xcodeProject = readText(projectDirectory, 'ios/Senbon.xcodeproj/project.pbxproj');
  const linkedModules = getLinkedModules(projectDirectory, 'ios');
  return {
    'explains the camera permission': infoPlist.includes('NSCameraUsageDescription'),
    'explains it in Japanese': readText(
      appDirectory,
      'Supporting/ja.lproj/InfoPlist.strings',
    ).includes('NSCameraUsageDescription'),
    'has no microphone permission': !infoPlist.includes('NSMicrophoneUsageDescription'),
    'has no background mode': !infoPlist.includes('UIBackgroundModes'),
    'has a privacy manifest': existsSync(path.join(appDirectory, 'PrivacyInfo.xcprivacy')),
    'links the backup exclusion': linkedModules.includes('BackupExclusionModule'),
    'embeds the watch app': xcodeProject.includes('Embed Watch Content'),
    'links the call observer': linkedModules.includes('CallObserverModule'),
  };
}

runCommand(async () => {
  withTemporaryDirectory((projectDirectory) => {
    copyProject(projectDirectory);
    runExpoProgram('expo', ['prebuild', '--no-install'], projectDirectory);
    reportResults('android', checkAndroidProject(projectDirectory));
    reportResults('ios', checkIosProject(projectDirectory));
  });
});
