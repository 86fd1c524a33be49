// The replay commands read one JSON job per line, and answer each before they read the next.
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import type { Course } from '@/src/guidance/engine';
import { createCue, radiusSchema, sortCues } from '@/src/plan/cue';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { parseGpx } from '@/src/route/gpx/parseGpx';
import type { LocationFix } from '@/src/services/location';
import { z } from 'zod';

const jobSchema = z.object({
  gpx: z.string(),
  startM: z.number().default(0),
  cues: z.array(
    z.object({
      id: z.string(),
      distanceM: z.number(),
      radiusM: radiusSchema,
      repeatReminder: z.boolean().default(false),
    }),
  ),
  fixes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number().nullish()])),
  restartAt: z.array(z.int()).default([]),
});

export interface ReplayJob {
  readonly course: Course;
  readonly startM: number;
  readonly fixes: readonly LocationFix[];
  /** Indices of the fixes before which the state is serialized and parsed again. */
  readonly restartAt: readonly number[];
}

async function loadJob(line: string): Promise<ReplayJob> {
  const { gpx, startM, cues, fixes, restartAt } = jobSchema.parse(JSON.parse(line));
  const { route } = parseGpx(await readFile(gpx));
  const placedCues = cues.map(({ id, distanceM, radiusM, repeatReminder }) => {
    const content = { ...createDefaultContent('note', radiusM), repeatReminder };
    return createCue(id, content, route, distanceM);
  });
  return {
    course: { route, cues: sortCues(placedCues) },
    startM,
    fixes: fixes.map(([timeMs, lat, lon, accuracyM = null]) => ({ timeMs, lat, lon, accuracyM })),
    restartAt,
  };
}

/** Prints the line that `answerJob` returns for each job on standard input. */
export async function serveJobs(
  answerJob: (job: ReplayJob) => string | Promise<string>,
): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') console.log(await answerJob(await loadJob(line)));
  }
}
