import { useState } from 'react';

import { OptionSheet, type SelectOption } from '../sheets/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: null | Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends number | string>({
  onChange,
  options,
  value,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder="Choose"
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isVisible={isOpen}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
