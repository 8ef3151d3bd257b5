import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ScrollView, View } from 'react-native';

import type { CalendarDate } from '@/shared/lib/calendarDate';

import { DATE_PICKER_TEST_ID } from './TestDatePicker';

const SCREEN_SIZE = { width: 390, height: 844 };
const ROW_SIZE = { width: 358, height: 64 };

export const findButton = (name: RegExp | string) => screen.findByRole('button', { name });

export async function pressButton(name: RegExp | string): Promise<void> {
  await userEvent.press(await findButton(name));
}

/** Presses the date field named `fieldName` and selects `date` in its picker. */
export async function pickDate(fieldName: RegExp, date: CalendarDate): Promise<void> {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId(DATE_PICKER_TEST_ID), date);
}

async function emitLayoutEvents(type: ComponentType, size: typeof SCREEN_SIZE) {
  await act(async () => {
    for (const element of screen.UNSAFE_queryAllByType(type)) {
      element.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...size } } });
    }
  });
}

/** A virtualized list renders no rows until it has a size, and ignores presses until they do. */
export async function layOutLists(): Promise<void> {
  await emitLayoutEvents(ScrollView, SCREEN_SIZE);
  await emitLayoutEvents(View, ROW_SIZE);
}
