export interface PreferenceStore {
  getItem(key: string): Promise<null | string>;
  setItem(key: string, value: string): Promise<void>;
  clearItems(): Promise<void>;
}
