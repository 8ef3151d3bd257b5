import { router } from 'expo-router';

import { canRenew } from '@/entities/credential/lib/cycleDates';
import type { Progress } from '@/entities/progress/model';
import { formatDate, formatDateRange } from '@/shared/lib/formatDate';
import { Banner } from '@/shared/ui/Banner';

import { isRenewalDue } from '../../lib/cycles';
import { useCredentialActions } from '../../lib/useCredentialActions';

/** Shows that the credential is archived, renewed early, or due for renewal. */
export function LifecycleBanner({ progress }: { progress: Progress }) {
  const { credential, cycle, today } = progress;
  const { archivedAt, cycleEnd, cycleIndex, cycleStart } = credential;
  const { openRenewal, toggleArchived } = useCredentialActions(credential);

  if (archivedAt !== null) {
    return (
      <Banner
        icon="archive"
        title="Archived"
        message="This license gets no reminders and no new CE. Its history is kept."
        action={{ label: 'Unarchive', onPress: toggleArchived }}
      />
    );
  }
  if (cycle.cycleIndex !== cycleIndex) {
    return canRenew(credential, today) || cycle.cycleEnd < today ? null : (
      <Banner
        icon="refresh"
        title="Renewed"
        message={`The next cycle runs ${formatDateRange(cycleStart, cycleEnd)}.`}
        action={{
          label: 'View next cycle',
          onPress: () => router.setParams({ cycleIndex: String(cycleIndex) }),
        }}
      />
    );
  }
  if (!isRenewalDue(credential, today)) {
    return null;
  }
  const isExpired = today > cycleEnd;
  return (
    <Banner
      tone={isExpired ? 'danger' : 'accent'}
      icon="refresh"
      title={`${isExpired ? 'Expired' : 'Renewal due'} ${formatDate(cycleEnd)}`}
      message="Renewed with your board? Start the next cycle."
      action={{ label: 'Renew cycle', onPress: openRenewal }}
    />
  );
}
