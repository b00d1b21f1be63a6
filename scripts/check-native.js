import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo } from './build/expo.js';
import { installPackagesIfStale } from './lib/install.js';
import { inRoot, readJson } from './lib/paths.js';
import { main, say, secondsSince } from './lib/run.js';

const androidPermissions = {
  ACCESS_NETWORK_STATE: 'noticing a lost connection',
  CAMERA: 'photos and asset tags',
  INTERNET: 'the server',
  POST_NOTIFICATIONS: 'the inbox',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'the system camera, which refuses without it before Android 10',
};
const iosPermissions = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

function permissionsIn(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name: name.replace('android.permission.', ''),
    removed: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges these into the app's own. Those of Maven libraries cannot be seen without Android's tools. */
function libraryManifests() {
  return Object.keys(readJson('client/package.json').dependencies)
    .map((name) => inRoot('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => read(file));
}

function checkAndroid(folder) {
  const manifest = read(folder, 'app/src/main/AndroidManifest.xml');
  const all = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const asked = new Set(all.map(({ name }) => name));
  for (const { name, removed } of all) if (removed) asked.delete(name);
  assert.deepEqual([...asked].sort(), Object.keys(androidPermissions));
  assert.match(manifest, /<data android:scheme="schooldesk"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);
  assert.doesNotMatch(read(folder, 'build.gradle') + read(folder, 'app/build.gradle'), /google-services/);
}

async function checkIos(folder) {
  const info = read(folder, 'Info.plist');
  const texts = [...info.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(texts.map(([, key]) => key).sort(), iosPermissions);
  // A library's own text starts with "Allow", and does not say what the access is for.
  for (const [, , text] of texts) assert.match(text, /^Schooldesk /);
  assert.match(info, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>schooldesk</);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  assert.match(
    read(folder, 'AppDelegate.swift'),
    /didFinishLaunchingWithOptions[^}]*"unsent"[^}]*isExcludedFromBackup = true[^}]*startReactNative/,
  );
  assert.doesNotMatch(read(folder, 'Schooldesk.entitlements'), /<key>/);
  assert.ok(!(await readdir(folder)).includes('GoogleService-Info.plist'));
}

// Generates the iOS and Android projects, which needs neither SDK, and checks what they ask of a device.
await main(async () => {
  await installPackagesIfStale();
  const start = performance.now();
  const project = await mkdtemp(path.join(tmpdir(), 'schooldesk-prebuild-'));
  try {
    for (const entry of ['app.config.ts', 'package.json', 'assets'])
      await cp(inRoot('client', entry), path.join(project, entry), { recursive: true });
    await symlink(inRoot('node_modules'), path.join(project, 'node_modules'));
    await expo(['prebuild', '--no-install'], { cwd: project, quiet: true });
    checkAndroid(path.join(project, 'android'));
    await checkIos(path.join(project, 'ios/Schooldesk'));
  } finally {
    await rm(project, { recursive: true, force: true });
  }
  say(`Checked the link scheme and permissions of the iOS and Android projects in ${secondsSince(start)}.`);
});
