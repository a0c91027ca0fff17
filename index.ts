/** The phone's entry point. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { openExpoConnection } from '@/database/expo-connection';
import { openSqliteRepository } from '@/database/sqlite-repository';
import { DateTimeInput } from '@/device/date-time-input';
import { fileSharer } from '@/device/file-sharer';
import { runFileWrite } from '@/device/files';
import { imageEncoder } from '@/device/image-encoder';
import { photoFileStore } from '@/device/photo-file-store';
import { photoPicker } from '@/device/photo-picker';
import { printer } from '@/device/printer';
import { createId, getFontScale, playSelectionHaptic, screenReader } from '@/device/system';
import type { PlatformAdapters } from '@/services/ports/platform';
import type { Repository } from '@/services/ports/repository';

async function openRepository(): Promise<Repository> {
  const connection = await openExpoConnection();
  return openSqliteRepository(
    { ...connection, executeSql: (sql, params) => runFileWrite(() => connection.executeSql(sql, params)) },
    photoFileStore,
  );
}

const adapters: PlatformAdapters = {
  openRepository,
  createId,
  getFontScale,
  playSelectionHaptic,
  screenReader,
  photoPicker,
  imageEncoder,
  printer,
  fileSharer,
  DateTimeInput,
};

registerRootComponent(() => createElement(App, { adapters }));
