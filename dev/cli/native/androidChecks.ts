import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { BUILD_ENVIRONMENT, type PrebuildProject } from './prebuildProject';

const { Manifest } = AndroidConfig;

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  // Map tiles.
  'INTERNET',
  // Lowers music while a cue is spoken.
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  // expo-task-manager delivers fixes through persisted jobs.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const autolinkingSchema = z.object({
  modules: z.array(z.object({ projects: z.array(z.object({ sourceDir: z.string() })) })),
});

/** Merges the app's manifest with those of the Expo modules. Maven dependencies are not covered. */
async function listRequestedPermissions(project: PrebuildProject): Promise<string[]> {
  const { modules } = autolinkingSchema.parse(project.resolveAutolinking('android'));
  const manifestPaths = modules
    .flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir))
    .concat(project.resolvePath('android/app'))
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

async function readApplication(project: PrebuildProject) {
  const manifestPath = project.resolvePath('android/app/src/main/AndroidManifest.xml');
  return Manifest.getMainApplicationOrThrow(await Manifest.readAndroidManifestAsync(manifestPath));
}

export function defineAndroidChecks(project: PrebuildProject): void {
  test('requests only the permissions that it uses', async () => {
    assert.deepEqual(await listRequestedPermissions(project), EXPECTED_PERMISSIONS);
  });

  test('is excluded from backup and device transfer', async () => {
    const { $: attributes } = await readApplication(project);
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = project.readText('android/app/src/main/res/xml/data_extraction_rules.xml');
    assert.match(rules, /<cloud-backup>\s*<exclude domain="root"/);
    assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);
  });

  test("raises AsyncStorage's size limit", () => {
    assert.match(project.readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=/m);
  });

  test('opens GPX files', async () => {
    const { activity } = await readApplication(project);
    assert.match(JSON.stringify(activity), /"android:mimeType":"application\/gpx\+xml"/);
  });

  test('passes Google Maps the key', async () => {
    const metadata = (await readApplication(project))['meta-data'];
    const entry = metadata?.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
    assert.equal(entry?.$['android:value'], BUILD_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY);
  });
}
