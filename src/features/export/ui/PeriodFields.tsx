import { addMonths } from '@/shared/lib/calendarDate';
import { useToday } from '@/shared/runtime/useToday';
import { Columns } from '@/shared/ui/Columns';
import { DateField } from '@/shared/ui/fields/DateField';
import { SelectField } from '@/shared/ui/fields/SelectField';

import { type ExportPeriod, isValidPeriod, PERIOD_LABELS } from '../lib/selection';

type PeriodKind = ExportPeriod['kind'];

const CYCLE_KINDS: PeriodKind[] = ['currentCycle', 'previousCycle'];
const DATE_KINDS: PeriodKind[] = ['allDates', 'dateRange'];

interface PeriodFieldsProps {
  period: ExportPeriod;
  hasCycles: boolean;
  onChange: (period: ExportPeriod) => void;
}

export function PeriodFields({ hasCycles, onChange, period }: PeriodFieldsProps) {
  const today = useToday();
  const kinds = hasCycles ? [...CYCLE_KINDS, ...DATE_KINDS] : DATE_KINDS;

  function selectKind(kind: PeriodKind) {
    if (kind !== period.kind) {
      onChange(
        kind === 'dateRange'
          ? { kind, startDate: addMonths(today, -12), endDate: today }
          : { kind },
      );
    }
  }

  return (
    <>
      <SelectField
        label="Period"
        options={kinds.map((kind) => ({ value: kind, label: PERIOD_LABELS[kind] }))}
        value={period.kind}
        onChange={selectKind}
      />
      {period.kind === 'dateRange' && (
        <Columns>
          <DateField
            label="From"
            value={period.startDate}
            onChange={(startDate) => onChange({ ...period, startDate })}
          />
          <DateField
            label="To"
            value={period.endDate}
            error={isValidPeriod(period) ? undefined : 'The end can’t be before the start.'}
            onChange={(endDate) => onChange({ ...period, endDate })}
          />
        </Columns>
      )}
    </>
  );
}
