import type { Device, SharedFile } from '@/device/device';

const PRINT_FRAME_ID = 'print-frame';

/** In a browser, expo-sharing cannot share a local file, and expo-print prints the page instead of `html`. */
export const browserStandIns: Partial<Device> = { shareFile: downloadFile, printHtml: printInFrame };

async function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function printInFrame(html: string): Promise<void> {
  // A frame stays until the next call, because some browsers return from print() before they have read it.
  document.getElementById(PRINT_FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
