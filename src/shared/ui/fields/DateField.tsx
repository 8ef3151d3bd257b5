import { useState } from 'react';

import { type CalendarDate, toCalendarDate } from '../../lib/calendarDate';
import { formatDate } from '../../lib/formatDate';
import { useServices } from '../../services/ServicesContext';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** `null` and the empty string both mean no date. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  placeholder?: string;
  maximumDate?: CalendarDate;
}

export function DateField({
  maximumDate,
  onChange,
  placeholder = 'Choose a date',
  value,
  ...fieldProps
}: DateFieldProps) {
  const { clock, nativeControls } = useServices();
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);

  const openPicker = () => {
    const date = value || toCalendarDate(clock.getTimeMs());
    setPickerDate(maximumDate !== undefined && date > maximumDate ? maximumDate : date);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : null}
        placeholder={placeholder}
        isOpen={pickerDate !== null}
        onOpen={openPicker}
      />
      {pickerDate !== null && (
        <nativeControls.DatePicker
          label={fieldProps.label}
          initialDate={pickerDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setPickerDate(null);
            onChange(date);
          }}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
