/** Serves the preview's production build on the loopback interface, for browser tests and benchmarks. */
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { handlePrintRequest } from './print-endpoint';

interface BuildServer {
  url: string;
  close: () => void;
}

/** Builds first, unless SKIP_PREVIEW_BUILD is set. */
export async function startBuildServer(): Promise<BuildServer> {
  if (!process.env.SKIP_PREVIEW_BUILD)
    execSync('npm run build:preview', { env: { ...process.env, EXPO_OFFLINE: '1' } });
  const serveFiles = sirv(path.join(__dirname, '../dist'), { dev: true });
  const server = createServer((request, response) =>
    handlePrintRequest(request, response, () => serveFiles(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
