import { UserFacingError } from '@/services/errors';
import type { Printer } from '@/services/ports/files';

/** Prints through `dev/server/print-endpoint.ts`, because a page cannot print to a file. */
export const chromiumPrinter: Printer = {
  async printToPdf(html, paper) {
    const response = await fetch('/print', {
      method: 'POST',
      headers: { 'Paper-Size': JSON.stringify(paper) },
      body: new Blob([html]),
    });
    if (!response.ok) throw new UserFacingError(await response.text());
    return new Uint8Array(await response.arrayBuffer());
  },
};
