/** `POST /print`: turns the preview's report HTML into a PDF with the installed Chromium. */
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { chromium } from '@playwright/test';
import { z } from 'zod';

import { getChromiumOptions } from './chromium';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;
const POINTS_PER_INCH = 72;

const paperSchema = z.object({ widthPt: z.number(), heightPt: z.number() });

export function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.method !== 'POST' || request.url !== '/print') return next();

  const isFromPreview =
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') &&
    LOOPBACK_ORIGIN.test(request.headers.origin ?? '');
  if (!isFromPreview) {
    response.writeHead(403).end('The preview makes PDFs only when it is opened at localhost.');
    return;
  }
  printRequest(request).then(
    (pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
    (error: Error) => response.writeHead(500, { 'Content-Type': 'text/plain' }).end(error.message),
  );
}

async function printRequest(request: IncomingMessage): Promise<Buffer> {
  const paper = paperSchema.parse(JSON.parse(String(request.headers['paper-size'])));
  const html = await readText(request);
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${paper.widthPt / POINTS_PER_INCH}in`,
      height: `${paper.heightPt / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}
