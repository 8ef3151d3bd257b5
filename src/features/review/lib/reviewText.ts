import type { LinkedActivity } from '@/entities/activity/model';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';
import { formatScore, getLowestScoringField, isPassingScore } from '@/entities/staged/lib/fields';
import type { Staged } from '@/entities/staged/model';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';

import type { ReviewItem } from './reviewQueue';

const MAX_NAMED_CREDENTIAL_COUNT = 2;

export const getItemTitle = ({ fields, fileName }: Staged) => fields?.title.value ?? fileName;

/** Why the item waits, with its lowest score when that score fails. */
export function describeItem({ isPossibleDuplicate, staged }: ReviewItem) {
  const { error, fields } = staged;
  if (fields === null) {
    return { reason: error ?? 'Another course in this file', scoreText: null };
  }
  const { reason, score } = getLowestScoringField(fields);
  const scoreText = isPassingScore(score) ? null : formatScore(score);
  if (isPossibleDuplicate) {
    return { reason: 'Possible duplicate', scoreText };
  }
  const { completedOn, hours } = fields;
  if (reason === null && hours.value !== null && completedOn.value !== null) {
    const details = `${formatHours(hours.value)} · ${formatDate(completedOn.value)}`;
    return { reason: `Ready to save · ${details}`, scoreText };
  }
  return { reason: reason ?? 'Check the details', scoreText };
}

/** "Counts toward Florida RN and Texas RN (previous cycle)" */
export function describeLinks(
  { completedOn, links }: LinkedActivity,
  credentials: Credential[],
): string {
  const names = credentials
    .filter((credential) => links.some((link) => link.credentialId === credential.id))
    .map((credential) =>
      completedOn < credential.cycleStart && findCycle(credential, completedOn) !== null
        ? `${credential.name} (previous cycle)`
        : credential.name,
    );
  if (names.length === 0) {
    return 'Counts toward no license';
  }
  return names.length > MAX_NAMED_CREDENTIAL_COUNT
    ? `Counts toward ${formatCount(names.length, 'license')}`
    : `Counts toward ${names.join(' and ')}`;
}
