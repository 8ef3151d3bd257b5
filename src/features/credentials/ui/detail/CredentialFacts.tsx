import type { Credential } from '@/entities/credential/model';
import { formatDate } from '@/shared/lib/formatDate';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';

export function CredentialFacts({ credential }: { credential: Credential }) {
  const { board, issueDate, licenseNumber, name, region } = credential;
  const subtitleLines = [
    licenseNumber && `Number ${licenseNumber}`,
    [board, region].filter(Boolean).join(' · '),
    issueDate && `Issued ${formatDate(issueDate)}`,
  ];

  return (
    <Section title="License">
      <ActionList>
        <ListRow
          isEmphasized
          icon="license"
          title={name}
          subtitle={subtitleLines.filter(Boolean).join('\n') || undefined}
        />
      </ActionList>
    </Section>
  );
}
