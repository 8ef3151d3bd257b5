import { useState } from 'react';

import { OptionSheet, type SelectOption } from '../sheets/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: null | Value;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
  isSearchable?: boolean;
}

export function SelectField<Value extends number | string>({
  isSearchable,
  onChange,
  options,
  placeholder = 'Choose',
  value,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder={placeholder}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isVisible={isOpen}
        isSearchable={isSearchable}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
