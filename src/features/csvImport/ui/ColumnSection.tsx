import { useState } from 'react';

import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { OptionSheet } from '@/shared/ui/sheets/OptionSheet';

import { type ColumnMapping, FIELD_LABELS, getUnmappedFields } from '../lib/columnMapping';
import type { CsvTable } from '../lib/readCsvTable';

type LabeledField = keyof typeof FIELD_LABELS;

const NO_COLUMN = -1;

interface ColumnSectionProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnSection({ table, mapping, onChange }: ColumnSectionProps) {
  const [editedField, setEditedField] = useState<LabeledField>('title');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unmappedFields: LabeledField[] = getUnmappedFields(mapping);
  const columnOptions = table.headers.map((label, value) => ({
    label,
    value,
    description: table.rows[0]?.cells[value] || undefined,
  }));

  function editField(field: LabeledField) {
    setEditedField(field);
    setIsSheetVisible(true);
  }

  return (
    <Section title="Columns">
      <ActionList>
        {(Object.keys(FIELD_LABELS) as LabeledField[]).map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            subtitle={unmappedFields.includes(field) ? 'Needed to import' : undefined}
            subtitleTone="danger"
            value={table.headers[mapping[field] ?? NO_COLUMN] ?? 'None'}
            onPress={() => editField(field)}
          />
        ))}
      </ActionList>
      <OptionSheet
        title={`Column for ${FIELD_LABELS[editedField]}`}
        isVisible={isSheetVisible}
        options={[...columnOptions, { label: 'None', value: NO_COLUMN }]}
        value={mapping[editedField] ?? NO_COLUMN}
        onSelect={(index) =>
          onChange({ ...mapping, [editedField]: index === NO_COLUMN ? undefined : index })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
