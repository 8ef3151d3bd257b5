import { useState } from 'react';

import { formatCount } from '@/shared/lib/formatCount';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { useToday } from '@/shared/runtime/useToday';
import { Banner } from '@/shared/ui/Banner';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { TextButton } from '@/shared/ui/TextButton';

import { matchColumns } from '../lib/columnMapping';
import { selectStoredRecords } from '../lib/importActivities';
import { type ImportChoices, interpretTable } from '../lib/interpretTable';
import type { PickedTable } from '../lib/pickCsvTable';
import { planImport } from '../lib/planImport';
import { ColumnSection } from './ColumnSection';
import { FreeLimitBanner } from './FreeLimitBanner';
import { ImportButton } from './ImportButton';
import { CeuQuestion, DateOrderQuestion } from './ImportQuestions';
import { PreviewSection } from './PreviewSection';
import { RejectedRowsSection } from './RejectedRowsSection';

export function ImportForm({
  fileName,
  table,
  onChangeFile,
}: PickedTable & { onChangeFile: () => Promise<void> }) {
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    mapping: matchColumns(table.headers),
    dateOrder: null,
    hoursPerCeu: null,
  }));
  const storedRecords = useRecordQuery(selectStoredRecords);
  const { ambiguousDateCell, hasCeuColumn, rows, unmappedFields } = interpretTable(
    table,
    choices,
    useToday(),
  );
  const plan = rows && planImport(rows.parsedRows, storedRecords);

  return (
    <StackScreen
      title="Import a spreadsheet"
      footer={<ImportButton plan={plan} hasUnmappedField={unmappedFields.length > 0} />}
    >
      <ActionList>
        <ListRow
          icon="table"
          title={fileName}
          subtitle={formatCount(table.rows.length, 'row')}
          isEmphasized
          trailing={
            <TextButton label="Change" accessibilityLabel="Change file" onPress={onChangeFile} />
          }
        />
      </ActionList>
      {ambiguousDateCell !== null && (
        <DateOrderQuestion
          cell={ambiguousDateCell}
          value={choices.dateOrder}
          onChange={(dateOrder) => setChoices({ ...choices, dateOrder })}
        />
      )}
      {hasCeuColumn && (
        <CeuQuestion
          value={choices.hoursPerCeu}
          onChange={(hoursPerCeu) => setChoices({ ...choices, hoursPerCeu })}
        />
      )}
      {rows && rows.rejectedRows.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(rows.rejectedRows.length, 'row')} can’t be imported. See why at the end of this page.`}
        />
      )}
      {plan && (
        <FreeLimitBanner
          activities={plan.activities}
          storedActivityCount={storedRecords.activities.length}
        />
      )}
      <ColumnSection
        table={table}
        mapping={choices.mapping}
        onChange={(mapping) => setChoices({ ...choices, mapping })}
      />
      {plan && <PreviewSection plan={plan} hasCredentials={storedRecords.credentials.length > 0} />}
      {rows && rows.rejectedRows.length > 0 && <RejectedRowsSection rows={rows.rejectedRows} />}
    </StackScreen>
  );
}
