import { printAsync } from 'expo-print';

// On iOS, closing the print dialog rejects with this code.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
// A4, in points. Only iOS reads them, and its default is US Letter without margins.
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...PAGE_OPTIONS });
  } catch (error) {
    const isCancellation = error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
    if (!isCancellation) throw error;
  }
}
