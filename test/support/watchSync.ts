import { createPlanRepository } from '@/src/plan/planRepository';
import { createSettingsStore } from '@/src/storage/settingsStore';
import { getWatchStatus } from '@/src/watch/watchStatus';
import { createWatchSync } from '@/src/watch/watchSync';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createMemoryPlanStore } from '@/test/fakes/memoryPlanStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import { createScriptedWatchLink } from '@/test/fakes/scriptedWatchLink';
import { createIdSequence } from '@/test/fakes/sequentialIds';

import { buildPlan, buildStraightRoute } from './builders';
import { flushPromises } from './flushPromises';
import { buildRouteSource } from './gpx';

const ROUTE = buildStraightRoute(1000);

export const FIRST_REVISION = { planId: 'plan-1', revision: 1 };
export const INSTALLED_PLAN = { ...FIRST_REVISION, units: 'metric', installedAtMs: 5000 };

async function launchApp(persistentServices, connection) {
  const { keyValueStore, planStore, nowMs } = persistentServices;
  const clock = createFakeClock(nowMs);
  const watchLink = createScriptedWatchLink(connection);
  const planRepository = createPlanRepository(planStore, clock);
  const settingsStore = createSettingsStore(keyValueStore);
  const services = { ...persistentServices, clock, watchLink };
  const watchSync = createWatchSync({ services, planRepository, settingsStore });
  await watchSync.restore();

  const app = {
    ...services,
    planRepository,
    settingsStore,
    watchSync,
    async getStatus() {
      const { units } = settingsStore.state.getState();
      return getWatchStatus(watchSync.state.getState(), await planStore.get('plan-1'), units);
    },
    async sendPlan() {
      void watchSync.sendPlan(await planStore.get('plan-1'), ROUTE);
      await flushPromises();
    },
    async installPlan() {
      await app.sendPlan();
      watchLink.emitAck({ type: 'installed', ...INSTALLED_PLAN });
      await flushPromises();
    },
    renamePlan: () => planRepository.update('plan-1', (plan) => ({ ...plan, name: 'Renamed' })),
    async deletePlan() {
      await planRepository.delete('plan-1');
      await flushPromises();
    },
    /** A new process on the same storage. The old one's timers and listeners are gone. */
    relaunch: ({ delayMs = 0, connection: nextConnection = watchLink.getConnection() } = {}) =>
      launchApp({ ...persistentServices, nowMs: clock.getNowMs() + delayMs }, nextConnection),
  };
  return app;
}

/** The watch sync of an app that stores one plan, `plan-1`. */
export async function launchAppWithPlan(connection) {
  const keyValueStore = createMemoryKeyValueStore();
  const planStore = createMemoryPlanStore(keyValueStore);
  await planStore.save(buildPlan(ROUTE), buildRouteSource(ROUTE));
  return launchApp({ keyValueStore, planStore, createId: createIdSequence() }, connection);
}
