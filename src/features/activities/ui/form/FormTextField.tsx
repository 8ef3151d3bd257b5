import { type FieldPathByValue, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui/fields/TextField';

import type { ActivityFormValues } from '../../lib/formValues';
import type { ActivityFormControl } from '../../lib/useActivityForm';

interface FormTextFieldProps extends TextFieldProps {
  control: ActivityFormControl;
  name: FieldPathByValue<ActivityFormValues, string | undefined>;
  rules?: { deps: keyof ActivityFormValues };
}

export function FormTextField({
  control,
  name,
  onChangeText,
  rules,
  ...fieldProps
}: FormTextFieldProps) {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function FormHoursField(props: FormTextFieldProps) {
  return <FormTextField inputMode="decimal" suffix="h" {...props} />;
}
