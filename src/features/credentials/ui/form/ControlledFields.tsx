import type { ComponentProps } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import type { CalendarDate } from '@/shared/lib/calendarDate';
import { DateField } from '@/shared/ui/fields/DateField';
import { TextField, type TextFieldProps } from '@/shared/ui/fields/TextField';

import type { CredentialFormValues } from '../../lib/formValues';

type FieldName = FieldPathByValue<CredentialFormValues, string>;

export function ControlledTextField({ name, ...fieldProps }: TextFieldProps & { name: FieldName }) {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController<CredentialFormValues, FieldName>({ name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
    />
  );
}

export function ControlledHoursField(props: ComponentProps<typeof ControlledTextField>) {
  return <ControlledTextField inputMode="decimal" suffix="h" {...props} />;
}

interface ControlledDateFieldProps extends Omit<
  ComponentProps<typeof DateField>,
  'onChange' | 'value'
> {
  name: FieldName;
  isOptional?: boolean;
  onChange?: (date: CalendarDate) => void;
}

export function ControlledDateField({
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
      error={fieldState.error?.message}
      onClear={isOptional ? () => field.onChange('') : undefined}
      onChange={(date) => {
        field.onChange(date);
        onChange?.(date);
      }}
    />
  );
}
