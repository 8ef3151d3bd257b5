import { useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { isCalendarDate } from '@/shared/lib/calendarDate';
import type { DatePickerProps } from '@/shared/services/nativeControls';

import { Dialog } from './Dialog';

export function DatePickerDialog({
  initialDate,
  label,
  maximumDate = '9999-12-31',
  onDismiss,
  onSelect,
}: DatePickerProps) {
  const { theme } = useUnistyles();
  const [date, setDate] = useState(initialDate);
  const isValid = isCalendarDate(date) && date <= maximumDate;

  return (
    <Dialog
      cancelLabel="Cancel"
      confirmLabel="Done"
      isConfirmDisabled={!isValid}
      onCancel={onDismiss}
      onConfirm={() => onSelect(date)}
      title={label}
    >
      <input
        aria-label={label}
        defaultValue={initialDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          minWidth: 0,
          padding: theme.spacing.md,
          border: `1px solid ${theme.colors.outline}`,
          borderRadius: theme.radii.field,
          background: theme.colors.background,
          color: theme.colors.text,
          colorScheme: theme.isDark ? 'dark' : 'light',
          fontFamily: theme.typography.body.fontFamily,
          fontSize: theme.typography.body.fontSize,
        }}
        type="date"
      />
    </Dialog>
  );
}
