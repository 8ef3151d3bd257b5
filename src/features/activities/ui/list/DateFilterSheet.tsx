import { useState } from 'react';

import type { CalendarDate } from '@/shared/lib/calendarDate';
import { useToday } from '@/shared/runtime/useToday';
import { Button } from '@/shared/ui/Button';
import { DateField } from '@/shared/ui/fields/DateField';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { Sheet } from '@/shared/ui/sheets/Sheet';

import { createRangeFilter, type DateFilter, getDatePresets } from '../../lib/dateFilter';

interface DateFilterSheetProps {
  isVisible: boolean;
  /** `onClose` is called as well. */
  onSelect: (filter: DateFilter | null) => void;
  onClose: () => void;
}

export function DateFilterSheet({ isVisible, onClose, onSelect }: DateFilterSheetProps) {
  const today = useToday();
  const [startDate, setStartDate] = useState<CalendarDate>();
  const [endDate, setEndDate] = useState<CalendarDate>();
  const rangeFilter = createRangeFilter({ startDate, endDate });
  const isReversed = startDate !== undefined && endDate !== undefined && endDate < startDate;

  const selectFilter = (filter: DateFilter | null) => {
    onClose();
    onSelect(filter);
  };

  return (
    <Sheet title="Date" isVisible={isVisible} onClose={onClose}>
      <ActionList>
        {getDatePresets(today).map((preset) => (
          <ListRow
            key={preset.label}
            title={preset.label}
            accessory={null}
            onPress={() => selectFilter(preset)}
          />
        ))}
      </ActionList>
      <Section title="Date range">
        <DateField
          label="From"
          placeholder="Any date"
          value={startDate ?? null}
          onChange={setStartDate}
          onClear={() => setStartDate(undefined)}
        />
        <DateField
          label="To"
          placeholder="Any date"
          value={endDate ?? null}
          error={isReversed ? 'This is before the start date.' : undefined}
          onChange={setEndDate}
          onClear={() => setEndDate(undefined)}
        />

        <Button
          label="Show this range"
          isDisabled={rangeFilter === null || isReversed}
          onPress={() => selectFilter(rangeFilter)}
        />
      </Section>
    </Sheet>
  );
}
