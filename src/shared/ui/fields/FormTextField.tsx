import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  'control' | 'name' | 'rules'
> &
  TextFieldProps;

/** A `TextField` bound to `control`, or by default to the enclosing `FormProvider`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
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

export function FormHoursField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField inputMode="decimal" suffix="h" {...props} />;
}
