import { clear as clearIndexedDb } from 'idb-keyval';

import { runBackgroundWork } from '@/runtime';
import { applyScenario } from '@dev/launch/applyScenario';
import type { DevEnvironment } from '@dev/launch/devEnvironment';
import type { LaunchOptions } from '@dev/launch/launchOptions';
import { persistStores } from '@dev/launch/persistStores';
import { urlLaunchOptions } from '@dev/launch/urlLaunchOptions';

import { openBrowserDatabase } from './browserDatabase';
import { BrowserDevMenu } from './BrowserDevMenu';
import { ConfirmationHost } from './controls/ConfirmationHost';
import { EagerTabNavigator } from './controls/TabNavigator';
import { type BrowserServices, createBrowserServices } from './createBrowserServices';
import { ignoreListPropWarnings } from './ignoreListPropWarnings';
import { nameBusyDialogs } from './nameBusyDialogs';
import { simulateTextSize } from './simulateTextSize';

function configureFakes(services: BrowserServices, options: LaunchOptions) {
  const { billing, camera, fontScale, notifications, offline, today } = options;
  if (today !== undefined) {
    services.clock.setDate(today);
  }
  if (fontScale !== undefined) {
    services.textSize.setFontScale(fontScale);
  }
  if (offline !== undefined) {
    services.networkMonitor.setOnline(!offline);
  }
  if (camera !== undefined) {
    services.cameraPermission.setStatus(camera);
  }
  if (notifications !== undefined) {
    services.notifier.permission.setStatus(notifications);
  }
  if (billing !== undefined) {
    services.billing.setOutcome(billing);
  }
}

export async function startBrowserEnvironment(): Promise<DevEnvironment> {
  ignoreListPropWarnings();
  nameBusyDialogs();
  const options = urlLaunchOptions;
  if (options.scenario !== undefined) {
    localStorage.clear();
    await clearIndexedDb();
  }

  const { database, saveSnapshot } = await openBrowserDatabase();
  const services = createBrowserServices(database);
  // The large scenario is for timing. Elsewhere, lazy tabs keep hidden text out of tests' queries.
  if (options.scenario === 'large') {
    services.nativeControls.TabNavigator = EagerTabNavigator;
  }
  await persistStores({
    billing: services.billing.store,
    cameraPermission: services.cameraPermission.store,
    clock: services.clock.store,
    network: services.networkMonitor.store,
    notificationPermission: services.notifier.permission.store,
    sync: services.syncStore.store,
    textSize: services.textSize.store,
  });
  configureFakes(services, options);
  simulateTextSize(services.textSize);
  services.backgroundScheduler.defineTask(() => runBackgroundWork(services));

  await applyScenario(services, location.origin, options);
  // The statements of the large scenario exceed the localStorage quota of the journal.
  await saveSnapshot();

  return {
    services,
    overlay: (
      <>
        {options.devMenu !== 'hidden' && <BrowserDevMenu services={services} />}
        <ConfirmationHost />
      </>
    ),
  };
}
