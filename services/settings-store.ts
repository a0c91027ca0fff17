import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/types/records';

import type { Repository } from './ports/repository';
import { createTaskQueue } from './task-queue';

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'imperial',
  defaultAltitudeFt: 0,
  appearance: 'system',
  companyName: null,
  contactLine: null,
};

export class SettingsStore {
  /** Changes only after the repository has committed. */
  readonly state: StoreApi<Settings>;
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly repository: Repository,
    storedSettings: Settings | null,
  ) {
    this.state = createStore(() => storedSettings ?? DEFAULT_SETTINGS);
  }

  updateSettings(values: Partial<Settings>): Promise<void> {
    return this.enqueueTask(async () => {
      await this.repository.writeSettings({ ...this.state.getState(), ...values });
      this.state.setState(values);
    });
  }
}
