import type { ComponentProps } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import type { CalendarDate } from '@/shared/lib/calendarDate';
import { DateField } from '@/shared/ui/fields/DateField';
import { FormHoursField, FormTextField } from '@/shared/ui/fields/FormTextField';

import type { CredentialFormValues } from '../../lib/formValues';

type FieldName = FieldPathByValue<CredentialFormValues, string>;

export const ControlledTextField = FormTextField<CredentialFormValues>;
export const ControlledHoursField = FormHoursField<CredentialFormValues>;

interface ControlledDateFieldProps extends Omit<
  ComponentProps<typeof DateField>,
  'onChange' | 'value'
> {
  name: FieldName;
  isOptional?: boolean;
  isErrorHidden?: boolean;
  onChange?: (date: CalendarDate) => void;
}

export function ControlledDateField({
  isErrorHidden = false,
  isOptional = false,
  name,
  onChange,
  ...fieldProps
}: ControlledDateFieldProps) {
  const { field, fieldState } = useController<CredentialFormValues, FieldName>({ name });

  return (
    <DateField
      {...fieldProps}
      value={field.value}
      error={isErrorHidden ? undefined : fieldState.error?.message}
      onClear={isOptional ? () => field.onChange('') : undefined}
      onChange={(date) => {
        field.onChange(date);
        onChange?.(date);
      }}
    />
  );
}
