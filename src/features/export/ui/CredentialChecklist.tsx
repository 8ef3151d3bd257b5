import { useState } from 'react';

import type { CredentialTotals } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatDateRange } from '@/shared/lib/formatDate';
import { useToday } from '@/shared/runtime/useToday';
import { Badge } from '@/shared/ui/Badge';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { CheckboxRow } from '@/shared/ui/lists/CheckboxRow';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { TextButton } from '@/shared/ui/TextButton';

import { describeCycleResult } from '../lib/cycleResult';
import { type ExportPeriod, type ExportSelection, getCredentialScope } from '../lib/selection';

const COLLAPSED_ROW_COUNT = 6;

function describeScope(totals: CredentialTotals, period: ExportPeriod, today: CalendarDate) {
  const cycleTotals = getCredentialScope(totals, period, today)?.cycleTotals;
  if (cycleTotals === undefined) {
    return 'No previous cycle';
  }
  const [firstTotals] = cycleTotals;
  if (firstTotals === undefined) {
    return 'No cycle in this period';
  }
  if (cycleTotals.length > 1) {
    return `${cycleTotals.length} cycles in this period`;
  }
  const { cycleStart, cycleEnd } = firstTotals.cycle;
  return `${formatDateRange(cycleStart, cycleEnd)}\n${describeCycleResult(firstTotals, today)}`;
}

interface CredentialChecklistProps {
  totalsList: CredentialTotals[];
  selection: ExportSelection;
  onChange: (credentialIds: string[]) => void;
}

export function CredentialChecklist({ onChange, selection, totalsList }: CredentialChecklistProps) {
  const today = useToday();
  const { credentialIds, period } = selection;
  // Rows that start checked come first, and no row moves when it is toggled.
  const [initialIds] = useState(credentialIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const isInitial = ({ credential }: CredentialTotals) => initialIds.includes(credential.id);
  const sortedTotals = [
    ...totalsList.filter(isInitial),
    ...totalsList.filter((totals) => !isInitial(totals)),
  ];
  const visibleTotals = isExpanded ? sortedTotals : sortedTotals.slice(0, COLLAPSED_ROW_COUNT);
  const allIds = totalsList.map(({ credential }) => credential.id);
  const isEverySelected = allIds.every((id) => credentialIds.includes(id));

  const setChecked = (id: string, isChecked: boolean) =>
    onChange(isChecked ? [...credentialIds, id] : credentialIds.filter((item) => item !== id));

  return (
    <Section
      title="Licenses"
      action={
        allIds.length > 1 && (
          <TextButton
            label={isEverySelected ? 'Clear all' : 'Select all'}
            onPress={() => onChange(isEverySelected ? [] : allIds)}
          />
        )
      }
    >
      <ActionList>
        {visibleTotals.map((totals) => {
          const { archivedAt, id, name } = totals.credential;
          return (
            <CheckboxRow
              key={id}
              title={name}
              subtitle={describeScope(totals, period, today)}
              trailing={archivedAt !== null && <Badge label="Archived" />}
              isEmphasized
              isChecked={credentialIds.includes(id)}
              onChange={(isChecked) => setChecked(id, isChecked)}
            />
          );
        })}
        {visibleTotals.length < allIds.length && (
          <ListRow
            title={`Show all ${allIds.length} licenses`}
            accessory="chevronDown"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ActionList>
    </Section>
  );
}
