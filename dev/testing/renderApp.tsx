import { afterEach } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { initializeRuntime, type StartedRuntime } from '@/runtime';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { RuntimeProvider } from '@/shared/runtime/RuntimeProvider';
import { TabNavigator } from '@dev/browser/controls/TabNavigator';

import { createTestServices, type TestServices } from './createTestServices';
import { DATE_PICKER_TEST_ID, TestDatePicker } from './TestDatePicker';

const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

interface RenderAppOptions {
  initialUrl?: string;
  /** Services that the test configured before start-up; by default `createTestServices()`. */
  services?: TestServices;
  /** Runs after start-up and before the first render. */
  seedData?: (runtime: StartedRuntime) => unknown;
}

const startedRuntimes: StartedRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stopSubscribers()));

/** Renders the routes of src/app over an initialized runtime. */
export async function renderApp({ initialUrl = '/', seedData, ...options }: RenderAppOptions = {}) {
  const services = options.services ?? (await createTestServices());
  Object.assign(services.nativeControls, { DatePicker: TestDatePicker, TabNavigator });
  const runtime = await initializeRuntime(services);
  startedRuntimes.push(runtime);
  await seedData?.(runtime);

  const { getPathname } = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  // Flushes the state updates of effects that await a service.
  await act(async () => {});
  return { getPathname, runtime, services };
}

/** Selects `date` in the open date picker. */
export function pickDate(date: CalendarDate): void {
  fireEvent.changeText(screen.getByTestId(DATE_PICKER_TEST_ID), date);
}

/** Gives every scroll view a size. A virtualized list renders no rows until it has one. */
export async function layOutLists(): Promise<void> {
  await act(async () => {
    for (const scrollView of screen.UNSAFE_queryAllByType(ScrollView)) {
      scrollView.props.onLayout?.({ nativeEvent: { layout: SCREEN_LAYOUT } });
    }
  });
}
