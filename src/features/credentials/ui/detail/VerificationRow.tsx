import type { Credential } from '@/entities/credential/model';
import { toCalendarDate } from '@/shared/lib/calendarDate';
import { formatDate } from '@/shared/lib/formatDate';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Sheet } from '@/shared/ui/sheets/Sheet';

import { useVerification } from '../../lib/useVerification';
import { VerifyResultForm } from './VerifyResultForm';
import { VerifyUrlForm } from './VerifyUrlForm';

function describeVerification({ board, lastVerifiedAt, verifyResult }: Credential) {
  if (lastVerifiedAt === null) {
    return {
      title: 'Not verified yet',
      subtitle: 'Look it up with your board',
      leading: <Icon name="shield" size={26} tone="secondary" />,
    };
  }
  const date = formatDate(toCalendarDate(lastVerifiedAt));
  return verifyResult === 'problem'
    ? {
        title: 'Problem found',
        subtitle: `Checked ${date}. Contact your board.`,
        leading: <Icon name="warning" size={26} tone="danger" />,
      }
    : {
        title: `Verified ${date}`,
        subtitle: board || 'Active',
        leading: <Icon name="shield" size={26} tone="success" />,
      };
}

export function VerificationRow({ credential }: { credential: Credential }) {
  const verification = useVerification(credential);
  const { step } = verification;

  return (
    <>
      <ActionList>
        <ListRow
          isEmphasized
          {...describeVerification(credential)}
          trailing={
            <Button
              label="Verify"
              variant="tonal"
              size="small"
              onPress={verification.startVerification}
            />
          }
        />
      </ActionList>
      {step !== null && (
        <Sheet
          isVisible
          title={step === 'url' ? 'Where is your board’s lookup?' : 'What did the registry show?'}
          onClose={verification.cancelVerification}
        >
          {step === 'url' ? (
            <VerifyUrlForm initialUrl={credential.verifyUrl} onSubmit={verification.saveUrl} />
          ) : (
            <VerifyResultForm
              licenseNumber={credential.licenseNumber}
              onSelect={verification.saveResult}
              onReopen={verification.startVerification}
              onEditUrl={verification.editUrl}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
