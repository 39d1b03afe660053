// Starts a test in the middle of the steps, and reads what was published.
import {
  addDays,
  dateIn,
  EMPTY_DRAFT,
  placeChosen,
  type Activity,
  type ActivityDraft,
  type Page,
} from '@nearby/core';
import type { StepName } from '@/features/hosting/stepOrder';
import { renderApp } from '../support/renderApp';
import { LISBON, newPerson, type Person } from '../support/server';

export const NEXT_YEAR = new Date().getUTCFullYear() + 1;

export const inDays = (days: number) => addDays(dateIn(Date.now(), 'Europe/Lisbon'), days);

export const hostedBy = async (host: Person) =>
  (await host.call<Page<Activity>>('GET', '/me/activities?hosting=true')).items;

export const draftStore = (): typeof import('@/features/hosting/draftStore').useDraftStore =>
  require('@/features/hosting/draftStore').useDraftStore;

export async function openDraftAt(
  step: StepName,
  changes: Partial<ActivityDraft> = {},
  as?: Person,
) {
  const host = as ?? (await newPerson());
  const place = {
    ...LISBON,
    kind: 'venue',
    placeName: 'The viewpoint',
    address: 'Hill Road',
    timezone: 'Europe/Lisbon',
  } as const;
  const draft = {
    ...EMPTY_DRAFT,
    ...placeChosen(place),
    category: 'coffee',
    title: 'Coffee walk',
    date: inDays(3),
    time: '10:00',
    ...changes,
  } as const;
  await draftStore().persist.rehydrate();
  draftStore().setState({ draft, progress: { step, returnTo: null } });
  return { host, app: renderApp('/host/new', { as: host }) };
}
