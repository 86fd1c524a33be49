import { createGuidanceController } from '@/src/guidance/guidanceController';
import { createPlanRepository } from '@/src/plan/planRepository';
import { createSettingsStore } from '@/src/storage/settingsStore';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakePermissions } from '@/test/fakes/fakePermissions';
import { createMemoryPlanStore } from '@/test/fakes/memoryPlanStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import { createScriptedLocationSource } from '@/test/fakes/scriptedLocationSource';
import { createIdSequence } from '@/test/fakes/sequentialIds';

import { buildPlan } from './builders';
import { buildScriptedFixes } from './fixes';
import { buildRouteSource } from './gpx';

const DEFAULT_START_OPTIONS = { startM: 0, isSilent: false, keepsScreenOn: false };

/** The services that outlive the app's process, with one stored plan and a log of all alerts. */
export async function createPhone(route, planOverrides = {}) {
  const plan = buildPlan(route, planOverrides);
  const keyValueStore = createMemoryKeyValueStore();
  const planStore = createMemoryPlanStore(keyValueStore);
  await planStore.save(plan, buildRouteSource(route));

  const notifications = [];
  const hapticPatterns = [];
  const services = {
    keyValueStore,
    planStore,
    clock: createFakeClock(),
    createId: createIdSequence('session'),
    notifier: {
      post: async (request) => void notifications.push(request),
      getPresentedIds: async () => notifications.map(({ id }) => id),
    },
    haptics: { play: async (pattern) => void hapticPatterns.push(pattern) },
    speaker: { speak: async () => {} },
  };
  const getTitles = () => notifications.map(({ title }) => title);
  return { plan, route, services, notifications, hapticPatterns, getTitles };
}

/** One process of the app on `phone`. Like a background launch, it does not call `restore`. */
export function launchApp(phone, { permissionOverrides = {}, serviceOverrides = {} } = {}) {
  const { clock, keyValueStore, planStore } = phone.services;
  const locationSource = createScriptedLocationSource(clock);
  const permissions = createFakePermissions(permissionOverrides);
  const wakeLock = {
    isHeld: false,
    acquire: async () => void (wakeLock.isHeld = true),
    release: async () => void (wakeLock.isHeld = false),
  };
  const planRepository = createPlanRepository(planStore, clock);
  const settingsStore = createSettingsStore(keyValueStore);
  const guidance = createGuidanceController({
    services: { ...phone.services, locationSource, permissions, wakeLock, ...serviceOverrides },
    planRepository,
    settingsStore,
  });
  const buildFixes = (fromM, toM, options) => buildScriptedFixes(phone.route, fromM, toM, options);

  return {
    guidance,
    locationSource,
    permissions,
    wakeLock,
    planRepository,
    settingsStore,
    getActive: () => guidance.state.getState().active,
    listHistory: async () => (await guidance.historyStore.list()).entries,
    startSession: (options = {}) =>
      guidance.startSession(phone.plan, phone.route, { ...DEFAULT_START_OPTIONS, ...options }),
    moveAlongRoute: (fromM, toM, options) =>
      locationSource.playFixes(buildFixes(fromM, toM, options)),
    /** Advances the clock, and returns the fixes of that stretch without emitting them. */
    recordFixes: (fromM, toM, options) =>
      locationSource.addTimestamps(buildFixes(fromM, toM, options)),
  };
}

export async function startGuidance(route, planOverrides = {}, startOptions = {}) {
  const phone = await createPhone(route, planOverrides);
  const app = launchApp(phone);
  await app.startSession(startOptions);
  return { phone, app };
}
