import type { ComponentType } from 'react';

import type { CalendarDate } from '../lib/calendarDate';

export interface TabDefinition {
  /** The route name inside `app/(tabs)`. */
  name: string;
  label: string;
  sfSymbol: 'bell' | 'chart.pie' | 'doc.text' | 'slider.horizontal.3';
  materialSymbol: 'description' | 'donut_large' | 'notifications' | 'tune';
}

export interface TabNavigatorProps {
  tabs: TabDefinition[];
}

export interface DatePickerProps {
  /** The name of the field, shown as the picker's title. */
  label: string;
  initialDate: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** System controls that have no usable browser form. */
export interface NativeControls {
  TabNavigator: ComponentType<TabNavigatorProps>;
  /** A modal picker that is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
