import type { AppDirectory } from '@/shared/services/fileStore';
import type { Services } from '@/shared/services/services';
import { createFakeBackgroundScheduler } from '@dev/fakes/fakeBackgroundScheduler';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { createFakeClipboard } from '@dev/fakes/fakeClipboard';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { createFakeLaunchIntentSource } from '@dev/fakes/fakeLaunchIntentSource';
import { createFakeLinkOpener } from '@dev/fakes/fakeLinkOpener';
import { createFakeNativeControls } from '@dev/fakes/fakeNativeControls';
import { createFakeNetworkMonitor } from '@dev/fakes/fakeNetworkMonitor';
import { createFakeNotifier } from '@dev/fakes/fakeNotifier';
import { createFakePreferenceStore } from '@dev/fakes/fakePreferenceStore';
import { createFakeShareSheet } from '@dev/fakes/fakeShareSheet';
import { createFakeSyncStore } from '@dev/fakes/fakeSyncStore';
import { createFakeTextSize } from '@dev/fakes/fakeTextSize';
import { createFakeWidgetPublisher } from '@dev/fakes/fakeWidgetPublisher';
import { nodeCryptography } from '@dev/node/nodeCryptography';
import { createNodeDatabase } from '@dev/node/nodeDatabase';
import { createNodeDirectory, createNodeFileStore } from '@dev/node/nodeFileStore';
import { createNodePdfPrinter } from '@dev/node/nodePdfPrinter';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';

import { createTestDocumentReader } from './testDocumentReader';

export interface TestServiceOverrides extends Partial<Services> {
  /** The storage of the sync fake. Pass one `createRemoteDirectory()` to each device that shares it. */
  remoteDirectory?: AppDirectory;
}

export type TestServices = Awaited<ReturnType<typeof createDefaultServices>>;

export function createRemoteDirectory(): AppDirectory {
  return createNodeDirectory(createTemporaryDirectory());
}

async function createDefaultServices(overrides: TestServiceOverrides) {
  const rootDirectory = createTemporaryDirectory();
  const baseServices = {
    clock: createFakeClock(),
    cryptography: nodeCryptography,
    fileStore: createNodeFileStore(rootDirectory),
    networkMonitor: createFakeNetworkMonitor(),
  };
  const dependencies = { ...baseServices, ...overrides };

  return {
    ...baseServices,
    backgroundScheduler: createFakeBackgroundScheduler(),
    billing: createFakeBilling(dependencies),
    clipboard: createFakeClipboard(),
    database: await createNodeDatabase(),
    documentReader: createTestDocumentReader(rootDirectory),
    filePicker: createFakeFilePicker(),
    launchIntentSource: createFakeLaunchIntentSource(),
    linkOpener: createFakeLinkOpener(),
    nativeControls: createFakeNativeControls(),
    notifier: createFakeNotifier(),
    pdfPrinter: createNodePdfPrinter(dependencies),
    preferenceStore: createFakePreferenceStore(),
    shareSheet: createFakeShareSheet(),
    syncStore: createFakeSyncStore({
      ...dependencies,
      remoteDirectory: overrides.remoteDirectory ?? createRemoteDirectory(),
    }),
    textSize: createFakeTextSize(),
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;
}

/** Returns the services of one device: an unmigrated database, at noon on 2027-01-10 local time. */
export async function createTestServices<Overrides extends TestServiceOverrides = object>(
  overrides?: Overrides,
): Promise<NoInfer<Omit<TestServices, keyof Overrides> & Overrides>> {
  return Object.assign(await createDefaultServices(overrides ?? {}), overrides);
}
