import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';
import { SPACING } from '@/ui/tokens';

export const TABLE_PADDING = SPACING.md;
export const COLUMN_GAP = SPACING.md;

/** An upper estimate of the text font's mean lower-case character width, in em. */
const CHARACTER_WIDTH = 0.52;
const WIDE_CHARACTERS = /[\p{Lu}mw]/gu;
const WIDE_CHARACTER_EXCESS = 0.35;
const MAX_CELL_LINE_COUNT = 6;

/** Returns the number of characters that fit on one line of a column. */
export function calculateLineLength(tableWidth: number, columnCount: number, fontSize: number): number {
  const columnWidth = (tableWidth - 2 * TABLE_PADDING - (columnCount - 1) * COLUMN_GAP) / columnCount;
  return columnWidth / (fontSize * CHARACTER_WIDTH);
}

export function hasOverlongWord(text: string, lineLength: number): boolean {
  const words = insertNoBreakSpaces(text).split(/[ \n]|-(?=\p{L})/u);
  return words.some((word) => estimateWordLength(word) > lineLength);
}

function estimateWordLength(word: string): number {
  return word.length + WIDE_CHARACTER_EXCESS * (word.match(WIDE_CHARACTERS)?.length ?? 0);
}

export function isReadableInColumn(text: string, lineLength: number): boolean {
  return text.length <= MAX_CELL_LINE_COUNT * lineLength && !hasOverlongWord(text, lineLength);
}
