import { type Match, matchCredential } from '@/entities/activity/lib/matching';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';
import type { CredentialTotals, CycleTotals } from '@/entities/progress/model';
import { formatDate } from '@/shared/lib/formatDate';
import {
  formatHours,
  formatHoursNumber,
  isActivityHoursInRange,
  parseHours,
  subtractHours,
  sumHours,
} from '@/shared/lib/hours';

import { type ActivityFormValues, getLinkedCredentials, getMatchableActivity } from './formValues';

/** One row of "Counts toward". */
export interface LinkOption {
  credential: Credential;
  isChecked: boolean;
  /** "61.5 → 64.5 h" or "Dates fit" */
  effect?: string;
  note?: string;
  /** True for a checked credential that gains nothing. */
  isUncounted: boolean;
}

interface LinkContext {
  totalsList: CredentialTotals[];
  /** The stored activity, whose hours the totals already include. */
  activityId?: string;
  initialLinkIds: string[];
}

const MATCH_RANKS: Record<Match, number> = { matched: 0, datesFit: 1, none: 2 };

function describeGain(
  { credits, earnedHours }: CycleTotals,
  hoursText: string,
  activityId?: string,
) {
  const storedHours = credits.find((credit) => credit.activityId === activityId)?.creditedHours;
  const otherHours = subtractHours(earnedHours, storedHours ?? 0);
  const hours = parseHours(hoursText);
  return hours !== null && isActivityHoursInRange(hours)
    ? `${formatHoursNumber(otherHours)} → ${formatHours(sumHours([otherHours, hours]))}`
    : `${formatHours(otherHours)} so far`;
}

function createLinkOption(
  { credential, cycleTotals }: CredentialTotals,
  values: ActivityFormValues,
  isChecked: boolean,
  activityId?: string,
): LinkOption {
  const option = { credential, isChecked, isUncounted: false };
  if (values.completedOn === '') {
    return option;
  }
  const cycleIndex = findCycle(credential, values.completedOn)?.cycleIndex;
  const totals = cycleTotals.find(({ cycle }) => cycle.cycleIndex === cycleIndex);
  if (totals === undefined) {
    return isChecked
      ? { ...option, isUncounted: true, note: 'Outside the cycle, so it won’t count' }
      : { ...option, effect: 'Outside the cycle' };
  }
  const hoursText = values.linkHours[credential.id]?.trim() || values.hours;
  return {
    ...option,
    effect: isChecked ? describeGain(totals, hoursText, activityId) : 'Dates fit',
    note:
      cycleIndex === credential.cycleIndex
        ? undefined
        : `Previous cycle, to ${formatDate(totals.cycle.cycleEnd)}`,
  };
}

/** Best match first. The order ignores the checkboxes, so a row never moves when it is pressed. */
export function getLinkOptions(
  values: ActivityFormValues,
  { activityId, initialLinkIds, totalsList }: LinkContext,
): LinkOption[] {
  const activity = getMatchableActivity(values);
  const linkedCredentials = new Set(
    getLinkedCredentials(
      values,
      totalsList.map((totals) => totals.credential),
    ),
  );
  const getRank = (credential: Credential) =>
    initialLinkIds.includes(credential.id)
      ? -1
      : MATCH_RANKS[matchCredential(activity, credential)];

  return totalsList
    .filter(
      ({ credential }) => credential.archivedAt === null || initialLinkIds.includes(credential.id),
    )
    .map((totals) => ({ totals, rank: getRank(totals.credential) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ totals }) =>
      createLinkOption(totals, values, linkedCredentials.has(totals.credential), activityId),
    );
}
