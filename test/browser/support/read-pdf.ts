import { extractText } from 'unpdf';

/** The text of each page, with white space collapsed. */
export async function readPdfPages(bytes: Buffer) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
