import type { Services } from '@/shared/services/services';
import { documentReaderModule } from '@modules/document-reader';
import { storeBillingModule } from '@modules/store-billing';

import { deviceBackgroundScheduler } from './backgroundScheduler';
import { createDeviceBilling } from './billing';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { deviceCryptography } from './cryptography';
import { createDeviceDatabase } from './database';
import { createDeviceDocumentReader } from './documentReader';
import { deviceFilePicker } from './filePicker';
import { createDeviceFileStore } from './fileStore';
import { createDeviceLaunchIntentSource } from './launchIntentSource';
import { deviceLinkOpener } from './linkOpener';
import { deviceNativeControls } from './nativeControls';
import { deviceNetworkMonitor } from './networkMonitor';
import { createDeviceNotifier } from './notifier';
import { devicePdfPrinter } from './pdfPrinter';
import { devicePreferenceStore } from './preferenceStore';
import { deviceShareSheet } from './shareSheet';
import { createDeviceSyncStore } from './syncStore';
import { deviceTextSize } from './textSize';
import { createDeviceWidgetPublisher } from './widgetPublisher';

/** Opens no file and needs no screen, so it is safe at module scope and in a headless start. */
export function createDeviceServices(): Services {
  return {
    backgroundScheduler: deviceBackgroundScheduler,
    billing: createDeviceBilling(storeBillingModule),
    clipboard: deviceClipboard,
    clock: deviceClock,
    cryptography: deviceCryptography,
    database: createDeviceDatabase(),
    documentReader: createDeviceDocumentReader(documentReaderModule),
    filePicker: deviceFilePicker,
    fileStore: createDeviceFileStore(),
    launchIntentSource: createDeviceLaunchIntentSource(),
    linkOpener: deviceLinkOpener,
    nativeControls: deviceNativeControls,
    networkMonitor: deviceNetworkMonitor,
    notifier: createDeviceNotifier(),
    pdfPrinter: devicePdfPrinter,
    preferenceStore: devicePreferenceStore,
    shareSheet: deviceShareSheet,
    syncStore: createDeviceSyncStore({
      networkMonitor: deviceNetworkMonitor,
      preferenceStore: devicePreferenceStore,
    }),
    textSize: deviceTextSize,
    widgetPublisher: createDeviceWidgetPublisher(),
  };
}
