import { useStore } from 'zustand';

import { useRuntime } from '@/shared/runtime/RuntimeContext';

import type { Settings } from '../model';
import { getSettingsStore } from '../service';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(getSettingsStore(useRuntime()), (settings) => settings[name]);
}
