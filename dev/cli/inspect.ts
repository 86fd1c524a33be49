// Usage: npm run -s inspect -- FILE...
// Runs the app's import on each file and prints one JSON line per file.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { suggestPlanName } from '@/src/plan/import/suggestions';
import { getElevationChange } from '@/src/route/elevation';
import { describeImportError } from '@/src/route/gpx/describeError';
import { GpxError } from '@/src/route/gpx/gpxError';
import { readGpxFile } from '@/src/route/gpx/readGpxFile';

async function inspectFile(path: string) {
  const file = await readGpxFile({
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
    // `path` is the original, so there is no copy to delete.
    deleteCopy: async () => {},
  });
  const { route, waypoints } = file;
  const { ascentM, descentM } = getElevationChange(route);
  return {
    name: suggestPlanName(file),
    points: route.lat.length,
    pointsWithoutEle: route.eleM.filter(Number.isNaN).length,
    distanceM: Number(route.distanceM.toFixed(1)),
    ascentM: Math.round(ascentM),
    descentM: Math.round(descentM),
    waypoints: waypoints.length,
  };
}

async function inspectFiles(paths: readonly string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 2;
  }
  for (const path of paths) {
    try {
      console.log(JSON.stringify(await inspectFile(path)));
    } catch (error) {
      const { title, message } = describeImportError(error);
      const cause = error instanceof GpxError ? message : String(error);
      console.log(JSON.stringify({ error: title, cause }));
      process.exitCode = 1;
    }
  }
}

void inspectFiles(process.argv.slice(2));
