import { getButton, getTextbox, navigateTo, openSeededPlan, readStoredPlans } from './app';

export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const getSwitch = (scope, name) => scope.getByRole('switch', { name, exact: true });
export const getWatchPreview = (page) => page.getByRole('group', { name: 'Watch preview' });
export const getNotificationPreview = (page) =>
  page.getByRole('group', { name: 'Notification preview' });

/** Stores a plan, and opens the cue editor for a new cue at `distanceM`. */
export async function openNewCue(page, route, distanceM, planOverrides = {}) {
  const plan = await openSeededPlan(page, route, planOverrides);
  await navigateTo(page, 'CueEditor', { planId: plan.id, distancesM: [distanceM] });
  return plan;
}

/** Sets the kind and title, and expands the delivery fields. */
export async function expandDelivery(page, kind, title) {
  await getRadio(page, kind).tap();
  await getTextbox(page, 'Title').fill(title);
  await getButton(page, 'Delivery').tap();
}

/** Taps the named radios, checkboxes and switches in that order, then fills the text fields. */
export async function fillFields(
  page,
  { radios = [], checkboxes = [], switches = [], texts = {} },
) {
  for (const name of radios) await getRadio(page, name).tap();
  for (const name of checkboxes) await getCheckbox(page, name).tap();
  for (const name of switches) await getSwitch(page, name).tap();
  for (const [name, text] of Object.entries(texts)) await getTextbox(page, name).fill(text);
}

/** The non-empty lines of `locator`'s text, without icon glyphs. */
export async function readLines(locator) {
  const text = await locator.innerText();
  return text
    .replace(/\p{Private_Use}/gu, '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export async function readStoredCues(page) {
  const [plan] = await readStoredPlans(page);
  return plan.cues;
}
