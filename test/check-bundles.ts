/** Checks the Hermes bundles that `npm run build:phone` wrote: their size, and that they hold only shipped code. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const UNSHIPPED_SOURCE = /^\/(dev|test|__tests__|node_modules\/(react-native-web|idb-keyval))\//;

const readJson = (relativePath: string) => JSON.parse(readFileSync(path.join('dist', relativePath), 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const { size } = statSync(path.join('dist', bundlePath));
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform} Hermes bundle: ${(size / 1_000_000).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(
    sources.includes('/device/printer.ts'),
    `${bundlePath}.map does not list sources relative to the project root`,
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
    [],
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `${bundlePath} is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}
