import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useCredentialTotals } from '@/entities/progress/lib/useCredentialTotals';
import { createFormResolver } from '@/shared/lib/createFormResolver';
import { useToday } from '@/shared/runtime/useToday';

import { createActivitySchema, type ValidatedActivity } from './activitySchema';
import {
  type ActivityFormValues,
  createFormValues,
  excludeUnlinkedMatches,
  type InitialActivityValues,
} from './formValues';
import { getLinkOptions } from './linkOptions';

export type ActivityFormControl = Control<ActivityFormValues, unknown, ValidatedActivity>;

/** `initialValues` is read once. `activityId` is set when a stored activity is edited. */
export function useActivityForm(
  initialValues: InitialActivityValues,
  { activityId, isSaveStarted }: { activityId?: string; isSaveStarted: boolean },
) {
  const today = useToday();
  const totalsList = useCredentialTotals({ isPaused: isSaveStarted });
  const credentials = totalsList.map((totals) => totals.credential);
  const [defaultValues] = useState(() => {
    const values = createFormValues(initialValues);
    return activityId === undefined ? values : excludeUnlinkedMatches(values, credentials);
  });
  const { control, handleSubmit } = useForm<ActivityFormValues, unknown, ValidatedActivity>({
    defaultValues,
    resolver: createFormResolver(createActivitySchema(today, credentials)),
  });
  const values = useWatch({
    control,
    compute: (currentValues: ActivityFormValues) => currentValues,
  });
  const initialLinkIds = Object.keys(defaultValues.linkChoices).filter(
    (id) => defaultValues.linkChoices[id],
  );

  return {
    control,
    handleSubmit,
    values,
    // `formState.isDirty` would count the undefined entry that showing a `linkHours` field adds.
    isDirty: JSON.stringify(values) !== JSON.stringify(defaultValues),
    linkOptions: getLinkOptions(values, { activityId, initialLinkIds, totalsList }),
  };
}
