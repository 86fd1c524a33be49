import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

import { CUE_KINDS } from '@/src/plan/cue';
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { z } from 'zod';

import { BUILD_ENVIRONMENT, type PrebuildProject } from './prebuildProject';

const EXPECTED_ENTITLEMENTS = { 'com.apple.developer.usernotifications.time-sensitive': true };

const plistSchema = z.record(z.string(), z.unknown());
const autolinkingSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function readTarget(project: PrebuildProject, name: string) {
  const xcodeProject = XcodeProject.open(
    project.resolvePath('ios/Cueline.xcodeproj/project.pbxproj'),
  );
  const target = xcodeProject.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(target && PBXNativeTarget.is(target), `The Xcode project has no target named ${name}`);

  const settings = target.getDefaultConfiguration().props.buildSettings;
  const readPlist = (relativePath: unknown) =>
    plistSchema.parse(plist.parse(project.readText('ios', z.string().parse(relativePath))));
  const infoPlist = readPlist(settings.INFOPLIST_FILE);
  return {
    props: target.props,
    settings,
    infoPlist,
    entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    usageKeys: Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
  };
}

export function defineIosChecks(project: PrebuildProject): void {
  const phone = readTarget(project, 'Cueline');

  test('adopts the scene life cycle', () => {
    const sceneManifest = JSON.stringify(phone.infoPlist.UIApplicationSceneManifest);
    assert.match(sceneManifest, /EXExpoAppSceneDelegate/);
    assert.doesNotMatch(project.readText('ios/Cueline/AppDelegate.swift'), /startReactNative/);
  });

  test('runs in the background only for location and speech', () => {
    assert.deepEqual(phone.infoPlist.UIBackgroundModes, ['audio', 'location']);
  });

  test('asks only for location, and says why', () => {
    assert.deepEqual(phone.usageKeys, [
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    for (const key of phone.usageKeys) assert.match(String(phone.infoPlist[key]), /^Cueline .*cue/);
  });

  test('has the time-sensitive entitlement and no push entitlement', () => {
    assert.deepEqual(phone.entitlements, EXPECTED_ENTITLEMENTS);
  });

  test('links every local module', () => {
    const { modules } = autolinkingSchema.parse(project.resolveAutolinking('apple'));
    const linkedNames = modules.map(({ packageName }) => packageName);
    for (const name of readdirSync(project.resolvePath('modules'))) {
      assert.ok(linkedNames.includes(name), `modules/${name} is not autolinked`);
    }
  });

  test("keeps AsyncStorage's default exclusion from iCloud backup", () => {
    assert.notEqual(phone.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('opens GPX files', () => {
    assert.match(JSON.stringify(phone.infoPlist.CFBundleDocumentTypes), /com\.topografix\.gpx/);
  });

  test('links Google Maps and passes it the key', () => {
    const expectedCall = `provideAPIKey("${BUILD_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY}")`;
    assert.ok(project.readText('ios/Podfile').includes("pod 'react-native-maps/Google'"));
    assert.ok(project.readText('ios/Cueline/AppDelegate.swift').includes(expectedCall));
  });
}

export function defineWatchChecks(project: PrebuildProject): void {
  const phone = readTarget(project, 'Cueline');
  const watch = readTarget(project, 'CuelineWatch');

  test('is embedded in the phone app', () => {
    const embeddedProducts = phone.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .filter((phase) => phase.props.name === 'Embed Watch Content')
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));
    assert.deepEqual(embeddedProducts, ['CuelineWatch.app']);
  });

  test('compiles targets/watch for watchOS 10', () => {
    const sourcePaths = watch.props.fileSystemSynchronizedGroups?.map(({ props }) => props.path);
    assert.deepEqual(sourcePaths, ['watch']);
    assert.equal(Number(watch.settings.WATCHOS_DEPLOYMENT_TARGET), 10);
  });

  test("shares the phone app's identifier, version and team", () => {
    assert.equal(watch.settings.PRODUCT_BUNDLE_IDENTIFIER, 'app.cueline.watchkitapp');
    assert.equal(watch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, 'app.cueline');
    assert.equal(watch.settings.MARKETING_VERSION, phone.infoPlist.CFBundleShortVersionString);
    assert.equal(watch.settings.DEVELOPMENT_TEAM, BUILD_ENVIRONMENT.APPLE_TEAM_ID);
  });

  test('runs in the background for location, without a workout session', () => {
    assert.deepEqual(watch.infoPlist.UIBackgroundModes, ['location']);
    assert.equal(watch.infoPlist.WKBackgroundModes, undefined);
  });

  test('asks only for location', () => {
    assert.deepEqual(watch.usageKeys, ['NSLocationWhenInUseUsageDescription']);
  });

  test('has only the time-sensitive entitlement', () => {
    assert.deepEqual(watch.entitlements, EXPECTED_ENTITLEMENTS);
  });

  test('has its icon and every color that its views read', () => {
    const themeSource = project.readText('targets/watch/Views/Theme.swift');
    const colorNames = Array.from(themeSource.matchAll(/Color\("(.+?)"\)/g), (match) => match[1]);
    const colorSets = [...colorNames, ...CUE_KINDS].map((name) => `${name}.colorset`);
    const missingAssets = ['AppIcon.appiconset', ...colorSets].filter(
      (name) =>
        !existsSync(project.resolvePath('targets/watch/Assets.xcassets', name, 'Contents.json')),
    );
    assert.deepEqual(missingAssets, []);
  });
}
