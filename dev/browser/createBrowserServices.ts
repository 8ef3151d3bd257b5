import type { Database } from '@/shared/services/database';
import type { Services } from '@/shared/services/services';
import { createBrowserDocumentReader } from '@dev/documentReader/browserDocumentReader';
import { createFakeBackgroundScheduler } from '@dev/fakes/fakeBackgroundScheduler';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { createFakeLaunchIntentSource } from '@dev/fakes/fakeLaunchIntentSource';
import { createFakeNetworkMonitor } from '@dev/fakes/fakeNetworkMonitor';
import { createFakeNotifier } from '@dev/fakes/fakeNotifier';
import { createFakePermission } from '@dev/fakes/fakePermission';
import { createFakeSyncStore } from '@dev/fakes/fakeSyncStore';
import { createFakeTextSize } from '@dev/fakes/fakeTextSize';
import { createFakeWidgetPublisher } from '@dev/fakes/fakeWidgetPublisher';
import { createOffsetClock } from '@dev/fakes/offsetClock';
import { openDevMenu } from '@dev/menu/devMenuStore';

import { createBlobDirectory, createIndexedDbStorage } from './blobDirectory';
import { browserCryptography } from './browserCryptography';
import { createBrowserFilePicker } from './browserFilePicker';
import { createBrowserFileStore } from './browserFileStore';
import { browserPdfPrinter } from './browserPdfPrinter';
import { browserPreferenceStore } from './browserPreferenceStore';
import { browserShareSheet } from './browserShareSheet';
import { requestConfirmation } from './controls/ConfirmationHost';
import { DatePickerDialog } from './controls/DatePickerDialog';
import { TabNavigator } from './controls/TabNavigator';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

export function createBrowserServices(database: Database) {
  const cameraPermission = createFakePermission();
  const clock = createOffsetClock();
  const fileStore = createBrowserFileStore();
  const networkMonitor = createFakeNetworkMonitor();

  const services = {
    backgroundScheduler: createFakeBackgroundScheduler(),
    billing: createFakeBilling({ clock, networkMonitor }),
    clipboard: { copyText: (text: string) => navigator.clipboard.writeText(text) },
    clock,
    cryptography: browserCryptography,
    database,
    documentReader: createBrowserDocumentReader(),
    filePicker: createBrowserFilePicker(cameraPermission),
    fileStore,
    launchIntentSource: createFakeLaunchIntentSource(),
    linkOpener: {
      openUrl: async (url: string) => void window.open(url, '_blank', 'noopener'),
      // The dev menu holds the preview's permissions.
      openAppSettings: async () => openDevMenu(),
    },
    nativeControls: { DatePicker: DatePickerDialog, TabNavigator, requestConfirmation },
    networkMonitor,
    notifier: createFakeNotifier(),
    pdfPrinter: browserPdfPrinter,
    preferenceStore: browserPreferenceStore,
    shareSheet: browserShareSheet,
    syncStore: createFakeSyncStore({
      fileStore,
      networkMonitor,
      remoteDirectory: createBlobDirectory(createIndexedDbStorage('remote')),
    }),
    textSize: createFakeTextSize(),
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;

  return { ...services, cameraPermission };
}
