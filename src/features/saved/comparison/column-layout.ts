import { estimateLongestWordLength, getCharacterWidth } from '@/ui/text-fit';
import { SPACING } from '@/ui/tokens';

export const TABLE_PADDING = SPACING.md;
export const COLUMN_GAP = SPACING.md;

const MAX_CELL_LINE_COUNT = 7;

/** Returns the number of characters that fit on one line of a column. */
export function calculateLineLength(tableWidth: number, columnCount: number, fontSize: number): number {
  const columnWidth = (tableWidth - 2 * TABLE_PADDING - (columnCount - 1) * COLUMN_GAP) / columnCount;
  return columnWidth / (fontSize * getCharacterWidth('secondary'));
}

export function hasOverlongWord(text: string, lineLength: number): boolean {
  return estimateLongestWordLength(text) > lineLength;
}

export function isReadableInColumn(text: string, lineLength: number): boolean {
  return text.length <= MAX_CELL_LINE_COUNT * lineLength && !hasOverlongWord(text, lineLength);
}
