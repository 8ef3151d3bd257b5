import { router } from 'expo-router';

import { matchCredential } from '@/entities/activity/lib/matching';
import type { LinkedActivity } from '@/entities/activity/model';
import { deleteLink, saveLink } from '@/entities/activity/service';
import { openCredential } from '@/entities/credential/lib/openCredential';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Credential } from '@/entities/credential/model';
import { formatHours } from '@/shared/lib/hours';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { writeWithUndo } from '@/shared/ui/toast/writeWithUndo';

import { describeLink, getLinkableCredentials } from '../../lib/describeLink';
import { CollapsedList } from './CollapsedList';

export function LinkSections({ activity }: { activity: LinkedActivity }) {
  const credentials = useRecordQuery(selectCredentials);
  const linkableCredentials = getLinkableCredentials(activity, credentials);

  return (
    <>
      <Section title="Counts toward">
        {activity.links.length === 0 ? (
          <Banner
            message="This activity is saved, but it doesn’t count toward a license yet."
            action={
              credentials.length === 0
                ? {
                    label: 'Add a license',
                    onPress: () => router.navigate('/credentials/templates'),
                  }
                : undefined
            }
          />
        ) : (
          <CollapsedList>
            {credentials.flatMap((credential) =>
              activity.links
                .filter((link) => link.credentialId === credential.id)
                .map((link) => (
                  <LinkedRow
                    key={credential.id}
                    credential={credential}
                    completedOn={activity.completedOn}
                    hours={link.hours ?? activity.hours}
                  />
                )),
            )}
          </CollapsedList>
        )}
      </Section>
      {linkableCredentials.length > 0 && (
        <LinkableSection activity={activity} credentials={linkableCredentials} />
      )}
    </>
  );
}

interface LinkedRowProps {
  credential: Credential;
  completedOn: string;
  hours: number;
}

function LinkedRow({ completedOn, credential, hours }: LinkedRowProps) {
  const { isCounted, text } = describeLink(credential, completedOn);
  return (
    <ListRow
      isEmphasized
      title={credential.name}
      subtitle={text}
      subtitleTone={isCounted ? 'secondary' : 'warning'}
      trailing={isCounted && <Text variant="bodyStrong">{formatHours(hours)}</Text>}
      onPress={() => openCredential(credential.id)}
    />
  );
}

function LinkableSection({
  activity,
  credentials,
}: {
  activity: LinkedActivity;
  credentials: Credential[];
}) {
  const { store } = useRuntime();

  const linkCredential = ({ id: credentialId, name }: Credential) => {
    const isLinked = writeWithUndo(store, {
      message: `Counts toward ${name}`,
      write: (transaction) =>
        saveLink(transaction, { activityId: activity.id, credentialId, hours: null }),
      undo: (transaction) => deleteLink(transaction, activity.id, credentialId),
    });
    if (isLinked) {
      playSaveHaptic();
    }
  };

  return (
    <Section title="Could count toward">
      <CollapsedList>
        {credentials.map((credential) => (
          <ListRow
            key={credential.id}
            isEmphasized
            title={credential.name}
            subtitle={
              matchCredential(activity, credential) === 'matched'
                ? 'Dates and category fit'
                : 'Dates fit. Check that your board accepts this topic.'
            }
            trailing={
              <Button
                label="Count it"
                accessibilityLabel={`Count it toward ${credential.name}`}
                variant="tonal"
                size="small"
                onPress={() => linkCredential(credential)}
              />
            }
          />
        ))}
      </CollapsedList>
    </Section>
  );
}
