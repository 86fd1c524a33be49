import pLimit from 'p-limit';

import { type Plan, planSchema } from '@/src/plan/plan';
import { parseGpx } from '@/src/route/gpx/parseGpx';
import type {
  PlanEntry,
  PlanStore,
  RouteData,
  RouteKey,
  RouteSource,
} from '@/src/services/planStore';
import type { FileStore, KeyValueStore } from '@/src/services/storage';

import { decodePointsFile, encodePointsFile } from './pointsFile';
import { openCollection } from './record';

// File names start with the plan id, so the files of an unreadable record are still identifiable.
const getGpxFileName = ({ id, routeId }: RouteKey) => `${id}.${routeId}.gpx`;
const getPointsFileName = ({ id, routeId }: RouteKey) => `${id}.${routeId}.points`;
const getOwnerPlanId = (fileName: string) => fileName.split('.')[0];

const getCreatedAt = (entry: PlanEntry) =>
  entry.status === 'readable' ? Date.parse(entry.plan.createdAt) : 0;

/**
 * The record write is the commit point of every operation: new files are written before it, and
 * old files are deleted after it. An interruption therefore leaves only unreferenced files.
 */
export function createPlanStore(keyValueStore: KeyValueStore, fileStore: FileStore): PlanStore {
  const records = openCollection(keyValueStore, 'plan', planSchema);
  const runExclusive = pLimit(1);

  async function listEntries(): Promise<PlanEntry[]> {
    const entries = (await records.readAll()).map((record): PlanEntry =>
      record.status === 'readable'
        ? { status: 'readable', id: record.id, plan: record.value }
        : record,
    );
    return entries.sort((a, b) => getCreatedAt(b) - getCreatedAt(a));
  }

  async function getPlan(planId: string): Promise<Plan | null> {
    const record = await records.open(planId).read();
    return record?.status === 'readable' ? record.value : null;
  }

  async function savePlanWithRoute(plan: Plan, source: RouteSource): Promise<void> {
    try {
      await fileStore.writeFile(getGpxFileName(plan), source.gpxBytes);
      await fileStore.writeFile(getPointsFileName(plan), encodePointsFile(source));
      await records.open(plan.id).write(plan);
    } finally {
      await tryDeleteUnreferencedFiles(plan.id);
    }
  }

  async function deletePlan(planId: string): Promise<void> {
    await records.open(planId).delete();
    await tryDeleteUnreferencedFiles(planId);
  }

  async function readGpx(key: RouteKey): Promise<Uint8Array> {
    const bytes = await fileStore.readFile(getGpxFileName(key));
    if (!bytes) throw new Error(`GPX file ${getGpxFileName(key)} does not exist`);
    return bytes;
  }

  async function readRoute(key: RouteKey): Promise<RouteData> {
    const bytes = await fileStore.readFile(getPointsFileName(key));
    return (bytes && decodePointsFile(bytes)) ?? rebuildPointsFile(key);
  }

  async function rebuildPointsFile(key: RouteKey): Promise<RouteData> {
    const { route, waypoints } = parseGpx(await readGpx(key));
    try {
      await fileStore.writeFile(getPointsFileName(key), encodePointsFile({ route, waypoints }));
    } catch {
      // The points file is a cache of the GPX, so the plan still opens on a full disk.
    }
    return { route, waypoints };
  }

  async function deleteUnreferencedFiles(planId: string, fileNames: string[]): Promise<void> {
    const record = await records.open(planId).read();
    if (record && record.status !== 'readable') return;
    const referencedNames = record
      ? [getGpxFileName(record.value), getPointsFileName(record.value)]
      : [];
    for (const fileName of fileNames) {
      if (getOwnerPlanId(fileName) === planId && !referencedNames.includes(fileName))
        await fileStore.deleteFile(fileName);
    }
  }

  async function tryDeleteUnreferencedFiles(planId: string): Promise<void> {
    try {
      await deleteUnreferencedFiles(planId, await fileStore.listFileNames());
    } catch {
      // Cleanup must not change the outcome of the operation. It runs again at the next launch.
    }
  }

  async function deleteOrphanedFiles(): Promise<void> {
    const fileNames = await fileStore.listFileNames();
    for (const planId of new Set(fileNames.map(getOwnerPlanId))) {
      await runExclusive(deleteUnreferencedFiles, planId, fileNames);
    }
  }

  return {
    list: () => runExclusive(listEntries),
    get: (planId) => runExclusive(getPlan, planId),
    save: (plan, source) =>
      runExclusive(() =>
        source ? savePlanWithRoute(plan, source) : records.open(plan.id).write(plan),
      ),
    delete: (planId) => runExclusive(deletePlan, planId),
    readRoute: (key) => runExclusive(readRoute, key),
    readGpx: (key) => runExclusive(readGpx, key),
    deleteOrphanedFiles,
  };
}
