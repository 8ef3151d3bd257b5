import { formatCount } from '@/shared/lib/formatCount';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';

import type { CsvFormat } from '../lib/csv/exportCsv';
import type { ExportSummary } from '../lib/exportSummary';

interface CsvSectionProps {
  summary: ExportSummary;
  isDisabled: boolean;
  isUnlocked: boolean;
  onExport: (format: CsvFormat) => Promise<void>;
}

export function CsvSection({ isDisabled, isUnlocked, onExport, summary }: CsvSectionProps) {
  const { activityRowCount, cycleRowCount, includesNotes } = summary;
  const accessory = isUnlocked ? 'share' : 'lock';
  return (
    <Section
      title="Spreadsheets"
      footnote="To export all of your records and notes, choose All dates and select every license."
    >
      <ActionList>
        <ListRow
          title="Share activities CSV"
          subtitle={`${formatCount(activityRowCount, 'row')}, ${includesNotes ? 'with' : 'without'} your notes`}
          icon="table"
          accessory={accessory}
          isDisabled={isDisabled || activityRowCount === 0}
          onPress={() => onExport('activitiesCsv')}
        />
        <ListRow
          title="Share licenses CSV"
          subtitle={`${formatCount(cycleRowCount, 'cycle')}, with rules and results`}
          icon="license"
          accessory={accessory}
          isDisabled={isDisabled || cycleRowCount === 0}
          onPress={() => onExport('credentialsCsv')}
        />
      </ActionList>
    </Section>
  );
}
