import { printAsync } from 'expo-print';

// On iOS, closing the print dialog rejects with this code.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    const isCancellation = error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
    if (!isCancellation) throw error;
  }
}
