import pLimit from 'p-limit';

import { i18n } from '@/src/i18n';
import type { Plan } from '@/src/plan/plan';
import type { PlanChange, PlanRepository } from '@/src/plan/planRepository';
import type { Route } from '@/src/route/route';
import type { Services } from '@/src/services';
import type { AlertServices } from '@/src/services/alerts';
import type { LocationFix } from '@/src/services/location';
import { createHistoryStore } from '@/src/storage/historyStore';
import { createSessionStore } from '@/src/storage/sessionStore';
import type { SettingsStore } from '@/src/storage/settingsStore';
import { createGuidanceStore } from '@/src/store/guidanceStore';
import { showToast } from '@/src/store/toastStore';

import { createHistoryEntry, type EndReason, type HistoryEntry } from './history/historyEntry';
import { createLocationManager, type LocationServices } from './locationManager';
import { advanceSession } from './session/advanceSession';
import { deliverOutbox } from './session/deliverOutbox';
import {
  type ActiveSession,
  attachPlan,
  createSession,
  type StartOptions,
} from './session/session';
import { applySessionAction, type SessionAction } from './session/sessionActions';

/** Progress alone is saved this often. After a kill, the engine bridges the gap like a tunnel. */
const SAVE_INTERVAL_MS = 10_000;

interface Dependencies {
  services: AlertServices &
    LocationServices &
    Pick<Services, 'clock' | 'createId' | 'keyValueStore' | 'planStore'>;
  planRepository: PlanRepository;
  settingsStore: SettingsStore;
}

/** Owns the running session. Fixes, user actions and plan changes all pass through one queue. */
export function createGuidanceController({
  services,
  planRepository,
  settingsStore,
}: Dependencies) {
  const { clock } = services;
  const state = createGuidanceStore();
  const historyStore = createHistoryStore(services.keyValueStore);
  const sessionStore = createSessionStore(services, historyStore);
  const locationManager = createLocationManager(services, () => state.getState().active?.session);
  const runExclusive = pLimit(1);
  const queuedFixes: LocationFix[] = [];
  let isLoaded = false;
  let lastSavedAtMs = 0;

  /** Guidance continues from memory after a failed write, so the failure is only reported. */
  async function recordWriteResult(write: Promise<void>): Promise<void> {
    const [result] = await Promise.allSettled([write]);
    state.setState({ hasSaveFailed: result.status === 'rejected' });
  }

  const saveEntry = (entry: HistoryEntry) => recordWriteResult(historyStore.save(entry));

  async function saveSession(active: ActiveSession): Promise<void> {
    state.setState({ active });
    lastSavedAtMs = clock.getNowMs();
    await recordWriteResult(sessionStore.save(active.session));
  }

  async function endSession(active: ActiveSession, reason: EndReason, endedAtMs: number) {
    const lastEntry = createHistoryEntry(active, reason, endedAtMs);
    await saveEntry(lastEntry);
    // A finished session that is still stored ends again at the next load, which retries its entry.
    const shouldRetryEntry = reason === 'finished' && state.getState().hasSaveFailed;
    // If the deletion fails, the next load finds the history entry and deletes the session.
    if (!shouldRetryEntry) await Promise.allSettled([sessionStore.delete()]);
    state.setState({ active: null, lastEntry });
    await locationManager.syncTracking();
  }

  /** Saves `active`, delivers its outbox, and ends it if the athlete has finished. */
  async function commitSession(active: ActiveSession): Promise<void> {
    const { session } = active;
    await saveSession(active);
    if (session.outbox.length > 0) {
      const { units } = settingsStore.state.getState();
      state.setState({ failedChannels: await deliverOutbox(services, active, units) });
      await saveSession({ ...active, session: { ...session, outbox: [] } });
    }
    const { status } = session.engine;
    if (status.type === 'finished') await endSession(active, 'finished', status.finishedAtMs);
  }

  /** Reads storage on the first call only. A background launch makes that call from a fix. */
  async function loadActiveSession(): Promise<ActiveSession | null> {
    if (!isLoaded) {
      await settingsStore.load();
      const stored = await sessionStore.load();
      isLoaded = true;
      // Without a session, `syncTracking` stops any updates that an earlier process left running.
      await (stored ? commitSession(stored) : locationManager.syncTracking());
    }
    return state.getState().active;
  }

  /** Queues `operation`, which runs only if there is a session by then. */
  function runWithSession(operation: (active: ActiveSession) => Promise<void>): Promise<void> {
    return runExclusive(async () => {
      const active = await loadActiveSession();
      if (active) await operation(active);
    });
  }

  /** Batches that arrive while the queue is busy are merged, since their order is arbitrary. */
  async function processQueuedFixes(): Promise<void> {
    const active = await loadActiveSession();
    const fixes = queuedFixes.splice(0);
    if (!active) return;

    const session = advanceSession(active, fixes);
    if (session.engine === active.session.engine) return;
    const isCommitDue =
      session.outbox.length > 0 ||
      session.engine.startCrossedAtMs !== active.session.engine.startCrossedAtMs ||
      clock.getNowMs() - lastSavedAtMs >= SAVE_INTERVAL_MS;
    if (isCommitDue) await commitSession({ ...active, session });
    else state.setState({ active: { ...active, session } });
  }

  async function processPlanChange(active: ActiveSession, change: PlanChange): Promise<void> {
    const { session } = active;
    if (change.type === 'deleted' && change.planId === session.planId) {
      await endSession(active, 'plan_deleted', clock.getNowMs());
    } else if (change.type === 'updated' && change.plan.id === session.planId) {
      const { plan } = change;
      const { route } =
        plan.routeId === session.routeId ? active : await services.planStore.readRoute(plan);
      await commitSession(attachPlan(session, plan, route));
    }
  }

  services.locationSource.subscribe((fixes) => {
    locationManager.recordFixes(fixes);
    queuedFixes.push(...fixes);
    return runExclusive(processQueuedFixes);
  });
  services.permissions.subscribe(() => {
    if (isLoaded) void locationManager.syncTracking();
  });
  planRepository.subscribe((change) => {
    runWithSession((active) => processPlanChange(active, change)).catch(() =>
      showToast('error', i18n.t('guidance.planUpdateFailed')),
    );
  });

  return {
    state,
    historyStore,
    locationManager,
    saveEntry,

    /** Never rejects: a session that cannot be read must not keep the app from starting. */
    async restore(): Promise<void> {
      try {
        await runExclusive(loadActiveSession);
      } catch {
        isLoaded = true;
        showToast('error', i18n.t('guidance.restoreFailed'));
      }
      await locationManager.syncTracking();
    },

    startSession: (plan: Plan, route: Route, options: StartOptions) =>
      runExclusive(async () => {
        const active = await loadActiveSession();
        if (active) throw new Error(`Session ${active.session.id} is already running`);
        const session = createSession(services.createId(), plan, clock.getNowMs(), options);
        state.setState(state.getInitialState());
        await commitSession({ session, plan, route });
        await locationManager.syncTracking();
      }),

    dispatchAction: (action: SessionAction) =>
      runWithSession(async (active) => {
        const session = applySessionAction(active, action, clock.getNowMs());
        await commitSession({ ...active, session });
        if (action.type === 'set_options') await locationManager.syncTracking();
      }),

    stopSession: () => runWithSession((active) => endSession(active, 'stopped', clock.getNowMs())),

    /** Ends any session without writing a history entry. */
    discardSession: () =>
      runExclusive(async () => {
        state.setState(state.getInitialState());
        await locationManager.syncTracking();
        await sessionStore.delete();
      }),
  };
}
