import { type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { reportSaveError } from '@/features/paywall/lib/openPaywall';
import { createFormResolver } from '@/shared/lib/createFormResolver';
import { type NavigateAway, SaveButton } from '@/shared/ui/SaveButton';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { useUnsavedChangesGuard } from '@/shared/ui/screens/useUnsavedChangesGuard';
import { dismissToast, showToast } from '@/shared/ui/toast/toastStore';

import type { CycleFormValues } from '../../lib/formValues';

export interface SaveProps<Output> {
  title: string;
  submitLabel: string;
  /** Commits the values. Errors are reported. */
  onSave: (output: Output) => NavigateAway;
}

interface FormScreenProps<Values, Output> extends SaveProps<Output> {
  schema: z.ZodType<Output, Values>;
  /** Read once. */
  initialValues: DefaultValues<Values>;
  children: ReactNode;
}

export function FormScreen<Values extends CycleFormValues, Output>({
  children,
  initialValues,
  onSave,
  schema,
  submitLabel,
  title,
}: FormScreenProps<Values, Output>) {
  const [defaultValues] = useState(initialValues);
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: createFormResolver(schema),
  });
  const { control, handleSubmit, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const valuesJson = useWatch({ control, compute: (values: Values) => JSON.stringify(values) });
  const { allowLeaving } = useUnsavedChangesGuard(valuesJson !== JSON.stringify(defaultValues));

  // react-hook-form revalidates only the edited field, but an edit can resolve another field's error.
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [isSubmitted, trigger, valuesJson]);

  const saveOutput = (output: Output) => {
    try {
      dismissToast();
      const navigateAway = onSave(output);
      allowLeaving();
      return navigateAway;
    } catch (error) {
      reportSaveError(error);
    }
  };

  const submitForm = () =>
    handleSubmit(saveOutput, () => showToast({ message: 'Check the fields marked in red.' }))();

  return (
    <StackScreen title={title} footer={<SaveButton label={submitLabel} onSave={submitForm} />}>
      <FormProvider {...form}>{children}</FormProvider>
    </StackScreen>
  );
}
