import { useState } from 'react';

import { toCalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Button } from '@/shared/ui/Button';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { SwitchRow } from '@/shared/ui/lists/SwitchRow';

import { confirmRestore, dismissBackupTask, type RestorePreview } from '../lib/backupTask';
import { describeContents, describePreview, formatNames } from '../lib/backupText';
import { OperationCard } from './OperationCard';

export function RestorePreviewView({ preview }: { preview: RestorePreview }) {
  const runtime = useRuntime();
  const [shouldUndelete, setShouldUndelete] = useState(false);
  const { backup, summary } = preview;
  const { deletedNames } = summary;

  return (
    <>
      <OperationCard
        icon="archive"
        title={`Backup from ${formatDate(toCalendarDate(backup.createdAt))}`}
        subtitle={describeContents(backup.records)}
        description={describePreview(summary)}
      />
      {deletedNames.length > 0 && (
        <ActionList>
          <SwitchRow
            title={`Bring back ${formatCount(deletedNames.length, 'deleted record')}`}
            subtitle={`Deleted after this backup: ${formatNames(deletedNames)}`}
            isOn={shouldUndelete}
            onChange={setShouldUndelete}
          />
        </ActionList>
      )}
      <Button label="Restore" onPress={() => confirmRestore(runtime, preview, shouldUndelete)} />
      <Button label="Cancel" variant="plain" onPress={() => dismissBackupTask(runtime)} />
    </>
  );
}
