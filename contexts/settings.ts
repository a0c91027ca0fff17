import { useStore } from 'zustand';

import type { Settings } from '@/types/records';

import { useServices } from './services';

export function useSettings(): Settings {
  return useStore(useServices().settingsStore.state);
}
