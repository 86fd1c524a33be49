// Exports the production entry for iOS and Android, checks what went in, and prints the sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { z } from 'zod';

import { PROJECT_ROOT, runExpo } from './native/expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/native');
// React Native ships no Hermes compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  ),
});
/** Each source is a path from the project root, with a leading slash. */
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = relativePaths
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

runExpo(PROJECT_ROOT, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY],
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  '--source-maps',
]);
const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: code ${formatTotalSize([bundle])}, assets ${assetSize}`);

  describe(`The ${platform} bundle`, () => {
    test('holds the production entry', () => {
      assert.ok(sources.includes('/index.ts'));
    });

    test('holds nothing from dev/ or test/', () => {
      const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
      assert.deepEqual(forbiddenSources, []);
    });

    test('holds exactly one icon font', () => {
      assert.equal(assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext)).length, 1);
    });
  });
}
