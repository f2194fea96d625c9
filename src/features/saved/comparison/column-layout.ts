import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';
import { SPACING } from '@/ui/tokens';

export const TABLE_PADDING = SPACING.md;
export const COLUMN_GAP = SPACING.md;

/** An upper estimate of the text font's mean character width, in em. */
const CHARACTER_WIDTH = 0.55;
const MAX_CELL_LINE_COUNT = 8;

/** Returns the number of characters that fit on one line of a column. */
export function calculateLineLength(tableWidth: number, columnCount: number, fontSize: number): number {
  const columnWidth = (tableWidth - 2 * TABLE_PADDING - (columnCount - 1) * COLUMN_GAP) / columnCount;
  return Math.floor(columnWidth / (fontSize * CHARACTER_WIDTH));
}

export function hasOverlongWord(text: string, lineLength: number): boolean {
  const words = insertNoBreakSpaces(text).split(/[ \n]/);
  return words.some((word) => word.length > lineLength);
}

export function isReadableInColumn(text: string, lineLength: number): boolean {
  return text.length <= MAX_CELL_LINE_COUNT * lineLength && !hasOverlongWord(text, lineLength);
}
