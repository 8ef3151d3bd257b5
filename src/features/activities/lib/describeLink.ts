import { matchCredential } from '@/entities/activity/lib/matching';
import type { ActivityDraft } from '@/entities/activity/model';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatDate, formatDateRange } from '@/shared/lib/formatDate';

function describeMissedCycle({ cycleEnd, cycles }: Credential, completedOn: CalendarDate): string {
  const nextCycle = cycles.find((cycle) => cycle.cycleStart > completedOn);
  return nextCycle
    ? `Doesn’t count: it’s before the cycle that starts ${formatDate(nextCycle.cycleStart)}.`
    : `Doesn’t count: it’s after the cycle that ended ${formatDate(cycleEnd)}.`;
}

/** Names the cycle that a date counts toward, or says why it counts toward none. */
export function describeLink(credential: Credential, completedOn: CalendarDate) {
  const cycle = findCycle(credential, completedOn);
  if (cycle === null) {
    return { isCounted: false, text: describeMissedCycle(credential, completedOn) };
  }
  const labels = [
    credential.archivedAt !== null && 'Archived',
    cycle.cycleIndex !== credential.cycleIndex && 'Previous cycle',
    formatDateRange(cycle.cycleStart, cycle.cycleEnd),
  ];
  return { isCounted: true, text: labels.filter(Boolean).join(' · ') };
}

/** Returns the active credentials that have no link and a cycle that holds the activity's date. */
export function getLinkableCredentials(
  activity: ActivityDraft,
  credentials: Credential[],
): Credential[] {
  return credentials.filter(
    (credential) =>
      !activity.links.some((link) => link.credentialId === credential.id) &&
      matchCredential(activity, credential) !== 'none',
  );
}
