/**
 * What can be checked of the iOS and Android apps without their SDKs: that the bundles get through the Hermes
 * compiler, and what the generated projects ask of the device. Nothing is left in the checkout.
 */
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo, ROOT, TABLET } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
const MAIN_MANIFEST = 'android/src/main/AndroidManifest.xml';

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');
const matches = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map((match) => match[1]!);

function checkBundles(folder: string): void {
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(read(folder, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundle = readFileSync(path.join(folder, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode.`);
    console.log(`The ${platform} bundle compiles to ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode.`);
  }
}

/** A release build asks for what the app and its libraries ask for, less what the app removes. */
function androidPermissions(appManifest: string): string[] {
  const libraries = Object.keys(JSON.parse(read(TABLET, 'package.json')).dependencies)
    .map((name) => path.join(ROOT, 'node_modules', name, MAIN_MANIFEST))
    .filter((file) => existsSync(file))
    .map((file) => read(file));
  const asked = matches(appManifest + libraries.join(''), /<uses-permission[^>]*android\.permission\.(\w+)/g);
  const removed = matches(appManifest, /<uses-permission[^>]*android\.permission\.(\w+)[^>]*tools:node="remove"/g);
  return [...new Set(asked)].filter((permission) => !removed.includes(permission)).sort();
}

function checkAndroid(project: string): void {
  const main = path.join(project, 'android/app/src/main');
  const manifest = read(main, 'AndroidManifest.xml');
  assert.deepEqual(androidPermissions(manifest), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  // A backup restored on a second tablet would give two devices one id.
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  assert.match(read(main, 'res/values/strings.xml'), /name="app_name">Air Test</);
  assert.match(read(main, 'res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
}

function checkIos(project: string): void {
  const app = path.join(project, 'ios/AirTest');
  const info = read(app, 'Info.plist');
  assert.match(info, /<key>CFBundleDisplayName<\/key>\s*<string>Air Test</);
  assert.deepEqual(matches(info, /<key>NS(\w+)UsageDescription</g).sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  for (const text of matches(info, /UsageDescription<\/key>\s*<string>([^<]*)/g)) assert.match(text, /^Air Test /);
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false/);
  const orientations = matches(info, /<key>UISupportedInterfaceOrientations(?:~ipad)?<\/key>([^]*?)<\/array>/g);
  assert.equal(orientations.length, 2, 'Phones and tablets each list their orientations.');
  for (const list of orientations) assert.match(list, /Portrait<[^]*LandscapeLeft<[^]*LandscapeRight</);
  assert.match(read(project, 'ios/AirTest.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(read(app, 'Images.xcassets/AppIcon.appiconset/Contents.json'), /"filename"/);
}

function checkProjects(project: string): void {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(path.join(TABLET, name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], project);
  checkAndroid(project);
  checkIos(project);
  console.log('The generated iOS and Android projects have the right names, icons, orientations and permissions.');
}

const scratch = mkdtempSync(path.join(tmpdir(), 'airtest-native-'));
try {
  checkProjects(path.join(scratch, 'project'));
  checkBundles(path.join(scratch, 'bundles'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
