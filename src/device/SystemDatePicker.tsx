import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { toCalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { DatePickerProps } from '@/shared/services/nativeControls';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/sheets/Sheet';

// Midnight does not exist on the day that daylight saving starts in some time zones.
const PICKER_HOUR = 12;

/** Android presents its own dialog. The iOS picker is an inline view, so it needs a sheet. */
export function SystemDatePicker({
  initialDate,
  label,
  maximumDate,
  onDismiss,
  onSelect,
}: DatePickerProps) {
  const { theme } = useUnistyles();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const pickerProps = {
    value: toLocalDate(selectedDate, PICKER_HOUR),
    maximumDate: maximumDate === undefined ? undefined : toLocalDate(maximumDate, PICKER_HOUR),
    accentColor: theme.colors.accent,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        presentation="dialog"
        onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={label}
      isVisible
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      />
    </Sheet>
  );
}
