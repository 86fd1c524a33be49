import {
  type ActiveSession,
  attachPlan,
  type Session,
  sessionSchema,
} from '@/src/guidance/session/session';
import type { Services } from '@/src/services';

import type { HistoryStore } from './historyStore';
import { openRecord } from './record';

interface SessionStore {
  /** Resolves to null if no session is running. Rejects if one is, and it cannot be read. */
  load(): Promise<ActiveSession | null>;
  save(session: Session): Promise<void>;
  delete(): Promise<void>;
}

export function createSessionStore(
  { keyValueStore, planStore }: Pick<Services, 'keyValueStore' | 'planStore'>,
  historyStore: HistoryStore,
): SessionStore {
  const record = openRecord(keyValueStore, 'session', sessionSchema);

  async function load(): Promise<ActiveSession | null> {
    const stored = await record.read();
    if (!stored) return null;
    if (stored.status !== 'readable') {
      await record.delete();
      throw new Error(`The session record has status ${stored.status}`);
    }

    const session = stored.value;
    const plan = await planStore.get(session.planId);
    // Either condition means that the process was killed while it was ending the session.
    if (!plan || (await historyStore.has(session.id))) {
      await record.delete();
      return null;
    }
    const { route } = await planStore.readRoute(plan);
    return attachPlan(session, plan, route);
  }

  return { load, save: record.write, delete: record.delete };
}
