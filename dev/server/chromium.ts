import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Options for launching the installed Chromium: the one at CHROMIUM_PATH, or else the first on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--disable-quic'] };
}
