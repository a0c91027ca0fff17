/** The browser preview's entry point. It uses the real adapters wherever a browser can run them. */
import { App } from '@/app/app';
import { createId, playSelectionHaptic } from '@/device/system';
import type { PlatformAdapters } from '@/services/ports/platform';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { openPreviewRepository } from './preview-repository';
import { BrowserDateTimeInput } from './stand-ins/date-time-input';
import { downloadSharer } from './stand-ins/file-sharer';
import { browserImageEncoder } from './stand-ins/image-encoder';
import { browserPhotoPicker } from './stand-ins/photo-picker';
import { chromiumPrinter } from './stand-ins/printer';
import { createLiveRegionReader } from './stand-ins/screen-reader';
import { switches } from './switches';
import './covered-screens.css';

// Font sizes are in rem, so the root size stands in for the system's text size.
document.documentElement.style.fontSize = `${switches.textPercent}%`;

const adapters: PlatformAdapters = {
  openRepository: openPreviewRepository,
  createId,
  getFontScale: () => switches.textPercent / 100,
  playSelectionHaptic,
  screenReader: createLiveRegionReader(),
  photoPicker: browserPhotoPicker,
  imageEncoder: browserImageEncoder,
  printer: chromiumPrinter,
  fileSharer: downloadSharer,
  DateTimeInput: BrowserDateTimeInput,
};

registerRootComponent(() => createElement(App, { adapters }));
