import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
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

/** The count of minutes, which every later build exceeds. */
const assertRecentBuild = (number) => assert.ok(Math.abs(Date.now() / 60_000 - Number(number)) < 30, number);

const networkRules = (folder, sourceSet = 'main') =>
  read(folder, 'app/src', sourceSet, 'res/xml/network_security_config.xml').replace(/>\s+/g, '>');

function checkAndroid(folder) {
  const manifest = read(folder, 'app/src/main/AndroidManifest.xml');
  const all = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const asked = new Set(all.map(({ name }) => name));
  for (const { name, removed } of all) if (removed) asked.delete(name);
  assert.deepEqual([...asked].sort(), Object.keys(androidPermissions));
  assert.match(manifest, /<data android:scheme="schooldesk"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);
  assert.match(manifest, /android:networkSecurityConfig="@xml\/network_security_config"/);
  assert.match(networkRules(folder), /config><base-config cleartextTrafficPermitted="false"\/><\/network/);
  assert.match(networkRules(folder, 'debug'), /<base-config cleartextTrafficPermitted="true"/);
  const gradle = read(folder, 'app/build.gradle');
  assert.doesNotMatch(read(folder, 'build.gradle') + gradle, /google-services/);
  assertRecentBuild(/versionCode (\d+)/.exec(gradle)[1]);
  const releaseKeys = [...gradle.matchAll(/release \{[^}]*signingConfig signingConfigs\.(\w+)/g)];
  assert.equal(releaseKeys.at(-1)[1], 'release');
}

async function checkIos(folder) {
  const info = read(folder, 'Info.plist');
  const texts = [...info.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(texts.map(([, key]) => key).sort(), iosPermissions);
  // A library's own text starts with "Allow", and does not say what the access is for.
  for (const [, , text] of texts) assert.match(text, /^Schooldesk /);
  assert.match(info, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>schooldesk</);
  assert.doesNotMatch(info, /UIBackgroundModes|NSExceptionDomains|NSAllowsArbitraryLoads<\/key>\s*<true/);
  assertRecentBuild(/<key>CFBundleVersion<\/key>\s*<string>(\d+)/.exec(info)[1]);
  assert.match(info, /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</);
  const delegate = read(folder, 'AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  // The scene starts React Native, and a second start would open a second app.
  assert.doesNotMatch(delegate, /startReactNative/);
  assert.match(delegate, /didFinishLaunchingWithOptions[^}]*"unsent"[^}]*isExcludedFromBackup = true/);
  assert.doesNotMatch(read(folder, 'Schooldesk.entitlements'), /<key>/);
  assert.ok(!(await readdir(folder)).includes('GoogleService-Info.plist'));
}

/** Each exception is for the district's server alone. */
function checkExceptions(project) {
  const android = path.join(project, 'android');
  assert.equal(
    networkRules(android),
    '<network-security-config><base-config cleartextTrafficPermitted="false"/>' +
      '<domain-config cleartextTrafficPermitted="true"><domain includeSubdomains="false">desk.example</domain>' +
      '<trust-anchors><certificates src="system"/><certificates src="@raw/district_ca"/></trust-anchors>' +
      '</domain-config></network-security-config>',
  );
  const bare = (pem) => pem.replace(/\s/g, '');
  assert.equal(bare(read(android, 'app/src/main/res/raw/district_ca.pem')), bare(rootCertificates[0]));
  assert.match(
    read(project, 'ios/Schooldesk/Info.plist'),
    /NSExceptionDomains<\/key>\s*<dict>\s*<key>desk\.example<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads/,
  );
}

const NO_SETTINGS = { SCHOOLDESK_SERVER_URL: '', SCHOOLDESK_CA_FILE: '', SCHOOLDESK_ALLOW_HTTP: '' };

const prebuild = (project, settings) =>
  expo(['prebuild', '--no-install'], { cwd: project, quiet: true, env: { ...NO_SETTINGS, ...settings } });

// Generates the iOS and Android projects, which needs neither SDK, and checks what they ask of a device.
await main(async () => {
  await installPackagesIfStale();
  const start = performance.now();
  const project = await mkdtemp(path.join(tmpdir(), 'schooldesk-prebuild-'));
  try {
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins'])
      await cp(inRoot('client', entry), path.join(project, entry), { recursive: true });
    await symlink(inRoot('node_modules'), path.join(project, 'node_modules'));
    await writeFile(path.join(project, 'ca.pem'), `${rootCertificates[0]}\nWhatever else it holds, such as a key.\n`);
    await prebuild(project, {
      SCHOOLDESK_SERVER_URL: 'http://desk.example:8080',
      SCHOOLDESK_ALLOW_HTTP: '1',
      SCHOOLDESK_CA_FILE: 'ca.pem',
    });
    checkExceptions(project);
    // In the same folder, so that an exception which outlived its setting would show.
    await prebuild(project);
    checkAndroid(path.join(project, 'android'));
    await checkIos(path.join(project, 'ios/Schooldesk'));
  } finally {
    await rm(project, { recursive: true, force: true });
  }
  say(`Checked the iOS and Android projects in ${secondsSince(start)}.`);
});
