import { insertActivities } from '@/entities/activity/lib/insertActivities';
import { getCycleStart, getPreviousCycleDates } from '@/entities/credential/lib/cycleDates';
import { createCredential, saveCycle } from '@/entities/credential/service';
import type { Transaction } from '@/shared/database/dataStore';
import { addDays, type CalendarDate } from '@/shared/lib/calendarDate';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { createActivityDraft, createCredentialDraft, createLinks } from '../testing/factories';

const STATES = [
  'Alabama',
  'Colorado',
  'Florida',
  'Georgia',
  'Illinois',
  'Maine',
  'Nevada',
  'Ohio',
  'Oregon',
  'Texas',
];
const LICENSES = [
  'RN',
  'APRN',
  'LPN',
  'Physician',
  'PA',
  'Pharmacist',
  'Paramedic',
  'PT',
  'OT',
  'Social Worker',
];
const SUBJECTS = [
  'Sepsis',
  'Wound Care',
  'Heart Failure',
  'Diabetes',
  'Stroke',
  'Asthma',
  'Delirium',
  'Kidney Disease',
];
const FORMATS = [
  'Annual Update',
  'Case Review',
  'Bedside Essentials',
  'What the Evidence Says',
  'A Team Approach',
];
const PROVIDERS = [
  'Harbor Health',
  'Gulf Coast CE',
  'Lakeside University',
  'Northfield Medical Education',
];
const CATEGORIES = [
  'general',
  'general',
  'general',
  'ethics',
  'pharmacology',
  'medical-errors',
  'laws-rules',
];
const HOUR_VALUES = [0.5, 1, 1, 1.5, 2, 3];

/** A Park-Miller generator, so every run creates the same records. */
function createRandomIndex(seed: number) {
  let state = seed;
  return (count: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
}

const getItem = <Item>(items: Item[], index: number) => items[index % items.length] as Item;

function addCredential(transaction: Transaction, index: number, today: CalendarDate): string {
  const state = getItem(STATES, index);
  const cycleEnd = addDays(today, 45 + ((index * 67) % 640));
  const draft = createCredentialDraft({
    name: `${state} ${getItem(LICENSES, Math.floor(index / STATES.length))}`,
    board: `${state} licensing board`,
    licenseNumber: `L${100_000 + index}`,
    cycleStart: getCycleStart(cycleEnd, 24),
    cycleEnd,
    requiredHours: getItem([24, 30, 40, 50], index),
    categoryMinimums:
      index % 2 === 0
        ? []
        : [
            { category: 'ethics', hours: 2 },
            { category: 'general', hours: 0 },
          ],
  });
  const credentialId = createCredential(transaction, draft);
  saveCycle(transaction, credentialId, {
    ...draft,
    ...getPreviousCycleDates(draft),
    cycleIndex: -1,
  });
  return credentialId;
}

/** Adds credentials with one past cycle each, and three years of activities with 1 to 3 links each. Needs Pro. */
export function addSyntheticRecords(
  { store, todayStore }: Runtime,
  { credentialCount, activityCount }: { credentialCount: number; activityCount: number },
): void {
  const today = todayStore.getState();
  const getRandomIndex = createRandomIndex(2027);
  const pickItem = <Item>(items: Item[]) => getItem(items, getRandomIndex(items.length));

  store.write((transaction) => {
    const credentialIds = Array.from({ length: credentialCount }, (_, index) =>
      addCredential(transaction, index, today),
    );
    const activities = Array.from({ length: activityCount }, () => {
      const linkedIds = Array.from({ length: 1 + getRandomIndex(3) }, () =>
        pickItem(credentialIds),
      );
      const draft = createActivityDraft({
        title: `${pickItem(SUBJECTS)}: ${pickItem(FORMATS)}`,
        provider: pickItem(PROVIDERS),
        hours: pickItem(HOUR_VALUES),
        completedOn: addDays(today, -getRandomIndex(3 * 365)),
        category: pickItem(CATEGORIES),
        links: createLinks(...new Set(linkedIds)),
      });
      return { ...draft, id: transaction.createUuid() };
    });
    insertActivities(transaction, activities);
  });
}
