import { createStore } from 'zustand/vanilla';

import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import { type Settings, settingsSchema } from './model';

const SETTINGS_KEY = 'settings';

export const getSettingsStore = memoizeByRuntime(() => createStore(() => settingsSchema.parse({})));

export const getSettings = (runtime: Runtime): Settings => getSettingsStore(runtime).getState();

export async function loadSettings(runtime: Runtime): Promise<void> {
  const settingsJson = await runtime.services.preferenceStore.getItem(SETTINGS_KEY);
  getSettingsStore(runtime).setState(settingsSchema.parse(JSON.parse(settingsJson ?? '{}')));
}

/** Subscribers see `changes` at once; the promise resolves when they are stored. */
export function updateSettings(runtime: Runtime, changes: Partial<Settings>): Promise<void> {
  const settingsStore = getSettingsStore(runtime);
  settingsStore.setState(changes);
  return runtime.services.preferenceStore.setItem(
    SETTINGS_KEY,
    JSON.stringify(settingsStore.getState()),
  );
}

/** Deletes every stored preference and returns the settings to their defaults. */
export async function clearPreferences(runtime: Runtime): Promise<void> {
  await runtime.services.preferenceStore.clearItems();
  await loadSettings(runtime);
}
