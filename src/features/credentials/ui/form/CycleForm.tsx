import type { ReactNode } from 'react';

import type { CycleRules } from '@/entities/credential/model';

import { createCycleSchema, type CycleNeighbors } from '../../lib/cycleSchema';
import { createCycleFormValues } from '../../lib/formValues';
import { CycleFields } from './CycleFields';
import { FormScreen, type SaveProps } from './FormScreen';
import { MinimumFields } from './MinimumFields';
import { OptionalHoursFields } from './OptionalHoursFields';

interface CycleFormProps extends SaveProps<CycleRules> {
  initialRules: CycleRules;
  neighbors: CycleNeighbors;
  /** Rendered above the fields. */
  children: ReactNode;
}

export function CycleForm({ children, initialRules, neighbors, ...screenProps }: CycleFormProps) {
  return (
    <FormScreen
      {...screenProps}
      schema={createCycleSchema(neighbors)}
      initialValues={createCycleFormValues(initialRules)}
    >
      {children}
      <CycleFields />
      <MinimumFields />
      <OptionalHoursFields />
    </FormScreen>
  );
}
