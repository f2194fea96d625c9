import path from 'node:path';

import type { Progress } from './fetch-file';
import { BYTES_PER_MEGABYTE } from '../readers/size-limit';

const PRINT_INTERVAL_MS = 2000;

/** The printer writes a line at the start and the end of each file, and at intervals between. */
export function createProgressPrinter(): (progress: Progress) => void {
  const printTimesByFilePath = new Map<string, number>();

  return ({ filePath, byteCount, totalByteCount }) => {
    const elapsedMs = Date.now() - (printTimesByFilePath.get(filePath) ?? 0);
    if (elapsedMs < PRINT_INTERVAL_MS && byteCount !== totalByteCount) return;

    printTimesByFilePath.set(filePath, Date.now());
    const totalText = totalByteCount === null ? '' : ` of ${formatMegabytes(totalByteCount)}`;
    console.log(`  ${path.basename(filePath)}: ${formatMegabytes(byteCount)}${totalText} MB`);
  };
}

function formatMegabytes(byteCount: number): string {
  return (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
}
