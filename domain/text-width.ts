/**
 * Estimated text widths, for layout where the platform cannot measure text. The estimates are upper
 * bounds for Inter, Roboto, Helvetica and Arial, so estimated text never overflows its box.
 */

const WIDTH_CLASSES_EM: [characters: string, widthEm: number][] = [
  [" .,:;'’‘!|ijlI·", 0.3],
  ['frt()[]{}/\\"“”`³²', 0.41],
  ['-°*', 0.47],
  ['cksvxyzJ', 0.56],
  ['abdeghnopqu?_–', 0.6],
  ['0123456789#$+−<=>^~×EFLPSTZ', 0.65],
  ['ABCDHKNRUVXY&', 0.74],
  ['GOQw✓', 0.85],
  ['Mm%', 0.95],
  ['W@—…→', 1.02],
];
const WIDTHS_EM = new Map(
  WIDTH_CLASSES_EM.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm]),
  ),
);

/** Covers Cyrillic, Greek, CJK and the ligatures. */
const OTHER_LETTER_WIDTH_EM = 1.1;
/** Covers emoji. */
const OTHER_SYMBOL_WIDTH_EM = 1.5;
const BOLD_FACTOR = 1.08;

export function estimateTextWidth(text: string, fontSize: number, isBold: boolean = false): number {
  let widthEm = 0;
  for (const character of text) widthEm += WIDTHS_EM.get(character) ?? estimateUnlistedWidthEm(character);
  return widthEm * fontSize * (isBold ? BOLD_FACTOR : 1);
}

function estimateUnlistedWidthEm(character: string): number {
  const baseLetterWidthEm = WIDTHS_EM.get(character.normalize('NFD').charAt(0));
  return baseLetterWidthEm ?? (/\p{L}/u.test(character) ? OTHER_LETTER_WIDTH_EM : OTHER_SYMBOL_WIDTH_EM);
}
