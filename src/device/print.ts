import { printAsync } from 'expo-print';

// On iOS, closing the print dialog rejects with this code.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
// In points. Only iOS reads them, and its default is no margin.
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    const isCancellation = error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
    if (!isCancellation) throw error;
  }
}
