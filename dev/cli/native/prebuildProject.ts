import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/theme.ts',
  'targets',
];

export const BUILD_ENVIRONMENT = {
  APPLE_TEAM_ID: 'TESTTEAMID',
  GOOGLE_MAPS_IOS_API_KEY: 'test-ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'test-android-key',
};

export type PrebuildProject = ReturnType<typeof createPrebuildProject>;

/** Runs `expo prebuild` in a temporary copy of the project, which is deleted at exit. */
export function createPrebuildProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'cueline-prebuild-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const resolvePath = (...segments: string[]) => path.join(directory, ...segments);

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), resolvePath(input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolvePath('node_modules'));
  runExpo(directory, ['prebuild', '--no-install'], BUILD_ENVIRONMENT);

  return {
    resolvePath,
    readText: (...segments: string[]) => readFileSync(resolvePath(...segments), 'utf8'),
    /** The native modules that CocoaPods or Gradle would link, as Expo's autolinking lists them. */
    resolveAutolinking(platform: 'apple' | 'android'): unknown {
      const cliPath = require.resolve('expo/bin/autolinking');
      const args = [cliPath, 'resolve', '--platform', platform, '--json'];
      return JSON.parse(execFileSync(process.execPath, args, { cwd: directory, encoding: 'utf8' }));
    },
  };
}
