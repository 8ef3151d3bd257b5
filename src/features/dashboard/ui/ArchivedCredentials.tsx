import { openCredential } from '@/entities/credential/lib/openCredential';
import type { Credential } from '@/entities/credential/model';
import { formatDate } from '@/shared/lib/formatDate';
import { Disclosure } from '@/shared/ui/Disclosure';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

export function ArchivedCredentials({ credentials }: { credentials: Credential[] }) {
  if (credentials.length === 0) {
    return null;
  }
  return (
    <Disclosure title={`Archived (${credentials.length})`}>
      <ActionList>
        {credentials.map(({ id, name, cycleEnd }) => (
          <ListRow
            key={id}
            icon="archive"
            title={name}
            subtitle={`Last cycle to ${formatDate(cycleEnd)}`}
            onPress={() => openCredential(id)}
          />
        ))}
      </ActionList>
    </Disclosure>
  );
}
