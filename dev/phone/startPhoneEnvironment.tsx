import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

import { createDeviceServices } from '@/device/createDeviceServices';
import { registerWidgetHandler } from '@/device/widgetPublisher';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { runBackgroundWork } from '@/runtime';
import type { Services } from '@/shared/services/services';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { createFakeSyncStore, SYNC_DIRECTORY } from '@dev/fakes/fakeSyncStore';
import { applyScenario } from '@dev/launch/applyScenario';
import type { DevEnvironment } from '@dev/launch/devEnvironment';
import { type Scenario, scenarioSchema } from '@dev/launch/launchOptions';
import { persistStores } from '@dev/launch/persistStores';
import { DevMenu } from '@dev/menu/DevMenu';
import { BillingSection } from '@dev/menu/sections/BillingSection';
import { ScenarioSection } from '@dev/menu/sections/ScenarioSection';
import { SyncSection } from '@dev/menu/sections/SyncSection';

const PENDING_SCENARIO_KEY = 'dev:pendingScenario';

async function restartWithScenario(scenario: Scenario) {
  await AsyncStorage.setItem(PENDING_SCENARIO_KEY, scenario);
  await reloadAppAsync();
}

async function deleteAllData({ database, fileStore, preferenceStore }: Services) {
  const tables = database.all<{ name: string }>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  database.run(sql`PRAGMA foreign_keys = OFF`);
  tables.forEach(({ name }) => database.run(sql`DROP TABLE ${sql.identifier(name)}`));
  await fileStore.documents.deleteDirectory(CERTIFICATE_DIRECTORY);
  await fileStore.documents.deleteDirectory(SYNC_DIRECTORY);
  await fileStore.clearCache();
  await preferenceStore.clearItems();
}

/** Uses the device services, with the billing and sync fakes. */
export async function startPhoneEnvironment(): Promise<DevEnvironment> {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    billing: createFakeBilling(deviceServices),
    syncStore: createFakeSyncStore({
      ...deviceServices,
      remoteDirectory: deviceServices.fileStore.documents,
    }),
  };
  // These precede the first `await`: a headless start looks them up as soon as the bundle has run.
  services.backgroundScheduler.defineTask(() => runBackgroundWork(services));
  registerWidgetHandler(() => runBackgroundWork(services));

  const scenario = scenarioSchema.safeParse(await AsyncStorage.getItem(PENDING_SCENARIO_KEY)).data;
  if (scenario !== undefined) {
    await deleteAllData(services);
  }
  await persistStores({ billing: services.billing.store, sync: services.syncStore.store });
  await applyScenario(services, `http://${Constants.expoConfig?.hostUri}`, { scenario });

  return {
    services,
    overlay: (
      <DevMenu>
        <ScenarioSection onSelect={restartWithScenario} />
        <BillingSection billing={services.billing} />
        <SyncSection syncStore={services.syncStore} />
      </DevMenu>
    ),
  };
}
