import type { Runtime } from '@/shared/runtime/createRuntime';
import { applyAppearance } from '@/shared/theme/applyAppearance';

import { getSettingsStore } from '../service';

/** Applies the stored theme and accent now and after each change. Returns the unsubscribe function. */
export function followAppearanceSettings(runtime: Runtime): () => void {
  const settingsStore = getSettingsStore(runtime);
  applyAppearance(settingsStore.getState());
  return settingsStore.subscribe((settings, previousSettings) => {
    if (settings.theme !== previousSettings.theme || settings.accent !== previousSettings.accent) {
      applyAppearance(settings);
    }
  });
}
