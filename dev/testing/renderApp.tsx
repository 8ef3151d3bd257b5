import { afterEach } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { initializeRuntime, type StartedRuntime } from '@/runtime';
import { RuntimeProvider } from '@/shared/runtime/RuntimeProvider';
import { TabNavigator } from '@dev/browser/controls/TabNavigator';

import { createTestServices, type TestServices } from './createTestServices';
import { TestDatePicker } from './TestDatePicker';

const ROUTE_DIRECTORY = 'src/app';

// Loads the routes now, so that a cold transform does not count against the first test's timeout.
const routeContext = getMockContext(ROUTE_DIRECTORY);
routeContext.keys().forEach((routePath) => routeContext(routePath));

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

  const { getPathname } = renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  // Flushes the state updates of effects that await a service.
  await act(async () => {});
  return { getPathname, runtime, services };
}
