import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/shared/services/nativeControls';

export const DATE_PICKER_TEST_ID = 'date-picker';

/** Selects the date that a test types into it. */
export function TestDatePicker({ initialDate, label, onSelect }: DatePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      defaultValue={initialDate}
      onChangeText={onSelect}
      testID={DATE_PICKER_TEST_ID}
    />
  );
}
