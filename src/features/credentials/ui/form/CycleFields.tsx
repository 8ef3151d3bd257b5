import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { getCycleStart } from '@/entities/credential/lib/cycleDates';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatDate } from '@/shared/lib/formatDate';
import { useToday } from '@/shared/runtime/useToday';
import { Banner } from '@/shared/ui/Banner';
import { Columns } from '@/shared/ui/Columns';

import { formatCycleLength } from '../../lib/cycles';
import type { CycleFormValues } from '../../lib/formValues';
import { ControlledDateField, ControlledHoursField } from './ControlledFields';

interface CycleFieldsProps {
  /** Derives the start from the end until the user sets the start. */
  cycleMonths?: null | number;
  /** Warns when the start is in the future. */
  isStartExpectedInPast?: boolean;
}

export function CycleFields({ cycleMonths = null, isStartExpectedInPast }: CycleFieldsProps) {
  const today = useToday();
  const { control, setValue } = useFormContext<CycleFormValues>();
  const cycleStart = useWatch({ control, name: 'cycleStart' });
  const [isStartUserSet, setIsStartUserSet] = useState(false);
  const derivingMonths = isStartUserSet ? null : cycleMonths;

  const deriveCycleStart = (cycleEnd: CalendarDate) => {
    if (derivingMonths !== null) {
      setValue('cycleStart', getCycleStart(cycleEnd, derivingMonths));
    }
  };

  return (
    <>
      <ControlledDateField
        name="cycleEnd"
        label="Expires on"
        hint={
          derivingMonths === null
            ? undefined
            : `The start date fills in for a ${formatCycleLength(derivingMonths)}.`
        }
        onChange={deriveCycleStart}
      />
      <Columns weights={[1.2, 1]}>
        <ControlledDateField
          name="cycleStart"
          label="Cycle starts"
          placeholder="Automatic"
          // Choosing the expiration date fills this field in.
          isErrorHidden={derivingMonths !== null && cycleStart === ''}
          onChange={() => setIsStartUserSet(true)}
        />
        <ControlledHoursField name="requiredHours" label="Required hours" />
      </Columns>
      {isStartExpectedInPast && cycleStart > today && (
        <Banner
          tone="warning"
          message={`This cycle doesn’t start until ${formatDate(cycleStart)}, so CE you finish before then won’t count. Check the expiration date, or choose an earlier start.`}
        />
      )}
    </>
  );
}
