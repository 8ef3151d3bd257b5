import { router } from 'expo-router';

import { canRenew } from '@/entities/credential/lib/cycleDates';
import type { Progress } from '@/entities/progress/model';
import { formatDate } from '@/shared/lib/formatDate';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

import { canRemoveCycle, isRenewalDue } from '../../lib/cycles';
import { useCredentialActions } from '../../lib/useCredentialActions';

export function CredentialActions({ progress }: { progress: Progress }) {
  const { credential, cycle, today } = progress;
  const { id } = credential;
  const { cycleIndex } = cycle;
  const actions = useCredentialActions(credential);
  const isArchived = credential.archivedAt !== null;
  const isLatestCycle = cycleIndex === credential.cycleIndex;
  const isRenewable = canRenew(credential, today);

  return (
    <>
      <ActionList>
        <ListRow
          icon="share"
          title="Export this cycle"
          onPress={() =>
            router.navigate({ pathname: '/export', params: { credentialId: id, cycleIndex } })
          }
        />
        {isLatestCycle && !isArchived && !isRenewalDue(credential, today) && (
          <ListRow
            icon="refresh"
            title="Renew cycle"
            subtitle={isRenewable ? undefined : `Available from ${formatDate(cycle.cycleStart)}`}
            onPress={isRenewable ? actions.openRenewal : undefined}
          />
        )}
        {!isLatestCycle && (
          <ListRow
            icon="edit"
            title="Edit this cycle"
            onPress={() =>
              router.navigate({
                pathname: '/credentials/[id]/cycles/[cycleIndex]',
                params: { id, cycleIndex },
              })
            }
          />
        )}
        <ListRow
          icon="history"
          title="Add an earlier cycle"
          onPress={() =>
            router.navigate({ pathname: '/credentials/[id]/cycles/new', params: { id } })
          }
        />
        {!isArchived && (
          <ListRow
            icon="archive"
            title="Archive license"
            subtitle="Stops reminders and keeps its history"
            accessory={null}
            onPress={actions.toggleArchived}
          />
        )}
      </ActionList>
      <ActionList>
        {canRemoveCycle(credential, cycle) && (
          <ListRow
            isDestructive
            icon="undo"
            title={isLatestCycle ? 'Remove this renewal' : 'Remove this cycle'}
            onPress={() => actions.requestCycleRemoval(cycle)}
          />
        )}
        <ListRow
          isDestructive
          icon="trash"
          title="Delete license"
          onPress={actions.requestDeletion}
        />
      </ActionList>
    </>
  );
}
