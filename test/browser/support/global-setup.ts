import { startBuildServer } from '@/dev/server/build-server';

/** Workers read the config again after this has run, and so get `PREVIEW_URL` as their base URL. */
export default async function startPreview() {
  const server = await startBuildServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
