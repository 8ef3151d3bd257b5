import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Disclosure } from '@/shared/ui/Disclosure';

import type { CycleFormValues } from '../../lib/formValues';
import { ControlledHoursField } from './ControlledFields';

const FIELD_NAMES = ['annualMinimumHours', 'carriedInHours'] as const;

export function OptionalHoursFields() {
  const { control } = useFormContext<CycleFormValues>();
  const [annualMinimumHours, carriedInHours] = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const summaryParts = [
    annualMinimumHours && `${annualMinimumHours} h each year`,
    carriedInHours && `${carriedInHours} h carried in`,
  ];

  return (
    <Disclosure
      title="Yearly minimum and carryover"
      summary={summaryParts.filter(Boolean).join(' · ') || 'None'}
      hasError={FIELD_NAMES.some((name) => errors[name])}
    >
      <ControlledHoursField
        name="annualMinimumHours"
        label="Yearly minimum"
        hint="Hours due in each 12 months from the cycle’s start."
      />
      <ControlledHoursField
        name="carriedInHours"
        label="Hours carried in"
        hint="Extra hours from the cycle before, if your board allows them."
      />
    </Disclosure>
  );
}
