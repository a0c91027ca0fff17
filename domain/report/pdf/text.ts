/** Text broken into lines in code, so that every block's height is known before it is printed. */
import { escape } from 'es-toolkit';

import { estimateTextWidth } from '@/domain/text-width';

export const TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 30, isBold: true, isMuted: false },
  figure: { fontSize: 20, lineHeight: 26, isBold: true, isMuted: false },
  heading: { fontSize: 14, lineHeight: 19, isBold: true, isMuted: false },
  body: { fontSize: 11, lineHeight: 15, isBold: false, isMuted: false },
  strong: { fontSize: 11, lineHeight: 15, isBold: true, isMuted: false },
  column: { fontSize: 10, lineHeight: 13, isBold: true, isMuted: false },
  note: { fontSize: 10, lineHeight: 14, isBold: false, isMuted: true },
  footer: { fontSize: 9, lineHeight: 12, isBold: false, isMuted: true },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

/** Markup whose height is known. */
export interface Box {
  html: string;
  height: number;
}

/** The only way that text enters the report's HTML, and so the one place where it is escaped. */
export function layOutText(text: string, style: TextStyleName, width: number): Box {
  const lines = wrapText(text, style, width);
  const linesHtml = lines.map((line) => `<p class="${style}">${escape(line)}</p>`).join('');
  return { html: linesHtml, height: lines.length * TEXT_STYLES[style].lineHeight };
}

export function wrapText(text: string, style: TextStyleName, width: number): string[] {
  const { fontSize, isBold } = TEXT_STYLES[style];
  const fitsWidth = (line: string): boolean => estimateTextWidth(line, fontSize, isBold) <= width;
  // Repeated blank lines collapse to one, so that no page can be left empty by them.
  const paragraphs = text.replace(/\n\s*\n/g, '\n\n').split('\n');
  return paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, fitsWidth));
}

/** The estimated width of the longest line of `text`. */
export function measureText(text: string, style: TextStyleName): number {
  const { fontSize, isBold } = TEXT_STYLES[style];
  return Math.max(...text.split('\n').map((line) => estimateTextWidth(line, fontSize, isBold)));
}

/** The first line of `text`, with an ellipsis if there is more. */
export function truncateText(text: string, style: TextStyleName, width: number): string {
  const [firstLine = '', ...otherLines] = wrapText(text, style, width - TEXT_STYLES[style].fontSize * 1.2);
  return otherLines.length === 0 ? firstLine : `${firstLine}…`;
}

function wrapParagraph(paragraph: string, fitsWidth: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.trim().split(/\s+/)) {
    const extendedLine = line === '' ? word : `${line} ${word}`;
    if (fitsWidth(extendedLine)) {
      line = extendedLine;
      continue;
    }
    if (line !== '') lines.push(line);
    line = '';
    // A word wider than the line is broken between characters.
    for (const character of word) {
      if (line !== '' && !fitsWidth(line + character)) {
        lines.push(line);
        line = '';
      }
      line += character;
    }
  }
  return [...lines, line];
}
