import { openCredential } from '@/entities/credential/lib/openCredential';
import {
  describeProgress,
  getEarnedPercent,
  getProgressTone,
} from '@/entities/progress/lib/statusLabel';
import type { Progress } from '@/entities/progress/model';
import { CredentialRing } from '@/entities/progress/ui/CredentialRing';
import { StatusBadges } from '@/entities/progress/ui/StatusBadges';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Text } from '@/shared/ui/Text';

import { summarizeProgress } from '../lib/dashboardText';

export function CredentialRow({ progress }: { progress: Progress }) {
  const { credential, cycle } = progress;
  return (
    <ListRow
      title={credential.name}
      titleLineCount={2}
      subtitle={summarizeProgress(progress)}
      isEmphasized
      accessibilityLabel={describeProgress(progress)}
      onPress={() => openCredential(credential.id)}
      leading={
        <CredentialRing progress={progress}>
          {cycle.requiredHours === 0 ? (
            <Icon name="calendar" tone={getProgressTone(progress)} />
          ) : (
            <Text variant="captionStrong">{getEarnedPercent(progress)}%</Text>
          )}
        </CredentialRing>
      }
    >
      <StatusBadges progress={progress} />
    </ListRow>
  );
}
