export interface LinkOpener {
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
