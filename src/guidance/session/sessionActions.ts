import { relocateProgress, resumeAfterPause } from '../engine';

import type { ActiveSession, Session, SessionOptions } from './session';

export type SessionAction =
  | { readonly type: 'pause' }
  | { readonly type: 'resume' }
  | { readonly type: 'relocate'; readonly distanceM: number }
  | { readonly type: 'set_options'; readonly options: Partial<SessionOptions> }
  | { readonly type: 'dismiss_card'; readonly cueId: string }
  | { readonly type: 'toggle_checklist_item'; readonly cueId: string; readonly itemIndex: number }
  | { readonly type: 'acknowledge_plan_edit' };

function toggleChecklistItem(session: Session, cueId: string, itemIndex: number): Session {
  const indexes = session.checkedIndexesByCueId[cueId] ?? [];
  const nextIndexes = indexes.includes(itemIndex)
    ? indexes.filter((index) => index !== itemIndex)
    : [...indexes, itemIndex];
  return {
    ...session,
    checkedIndexesByCueId: { ...session.checkedIndexesByCueId, [cueId]: nextIndexes },
  };
}

export function applySessionAction(
  { session, plan }: ActiveSession,
  action: SessionAction,
  nowMs: number,
): Session {
  switch (action.type) {
    case 'pause':
      return { ...session, isPaused: true };
    case 'resume':
      return { ...session, isPaused: false, engine: resumeAfterPause(session.engine, nowMs) };
    case 'relocate':
      return { ...session, engine: relocateProgress(session.engine, action.distanceM) };
    case 'set_options':
      return { ...session, ...action.options };
    case 'dismiss_card':
      return { ...session, cardCueIds: session.cardCueIds.filter((id) => id !== action.cueId) };
    case 'toggle_checklist_item':
      return toggleChecklistItem(session, action.cueId, action.itemIndex);
    case 'acknowledge_plan_edit':
      return { ...session, acknowledgedRevision: plan.revision };
  }
}
