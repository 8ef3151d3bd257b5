import type { BackgroundScheduler } from './backgroundScheduler';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Database } from './database';
import type { DocumentReader } from './documentReader';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { LaunchIntentSource } from './launchIntentSource';
import type { LinkOpener } from './linkOpener';
import type { NativeControls } from './nativeControls';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PdfPrinter } from './pdfPrinter';
import type { PreferenceStore } from './preferenceStore';
import type { ShareSheet } from './shareSheet';
import type { SyncStore } from './syncStore';
import type { TextSize } from './textSize';
import type { WidgetPublisher } from './widgetPublisher';

/** Everything outside the JavaScript process. An entry builds one and hands it to `<App>`. */
export interface Services {
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  database: Database;
  documentReader: DocumentReader;
  filePicker: FilePicker;
  fileStore: FileStore;
  launchIntentSource: LaunchIntentSource;
  linkOpener: LinkOpener;
  nativeControls: NativeControls;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pdfPrinter: PdfPrinter;
  preferenceStore: PreferenceStore;
  shareSheet: ShareSheet;
  syncStore: SyncStore;
  textSize: TextSize;
  widgetPublisher: WidgetPublisher;
}
