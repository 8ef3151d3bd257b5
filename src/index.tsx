import '@/unistyles';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { registerWidgetHandler } from '@/device/widgetPublisher';
import { publishWidgets } from '@/features/widgets/lib/widgetScheduler';
import { initializeRuntime, runBackgroundWork } from '@/runtime';

const services = createDeviceServices();

// The system runs both handlers without mounting React, so they are registered at module scope.
services.backgroundScheduler.defineTask(() => runBackgroundWork(services));
registerWidgetHandler(async () => {
  const runtime = await initializeRuntime(services);
  runtime.refreshToday();
  await publishWidgets(runtime);
});

registerRootComponent(() => <App services={services} />);
