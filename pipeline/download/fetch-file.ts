import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { toIsoDate } from '@/domain/date';

import { getErrorMessage, InputError } from '../input-error';
import { assertWithinSizeLimit } from '../readers/size-limit';

export type Progress = { filePath: string; byteCount: number; totalByteCount: number | null };

export type FetchOptions = {
  /** The longest silence of the server. A slow download that keeps receiving data has no deadline. */
  timeoutMs: number;
  onProgress?: (progress: Progress) => void;
};

/** Saves `url` as `filePath`, and returns the day of its Last-Modified header, or else today. */
export async function fetchFile(
  url: string,
  filePath: string,
  { timeoutMs, onProgress }: FetchOptions,
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  try {
    // A kept connection would be closed by the server while the previous file is being checked.
    const response = await fetch(url, { headers: { connection: 'close' }, signal: controller.signal });
    if (!response.ok) throw new InputError(`the server answered with status ${response.status}.`);

    await saveBody(response, filePath, (byteCount) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
      onProgress?.({ filePath, byteCount, totalByteCount: getTotalByteCount(response) });
    });
    return toIsoDate(new Date(Date.parse(response.headers.get('last-modified') ?? '') || Date.now()));
  } catch (error) {
    const reason = controller.signal.aborted
      ? `timeout: no data for ${timeoutMs / 1000} s.`
      : describeFailure(error);
    throw new InputError(`${url}: ${reason}`);
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response that was refused before its end.
    abortRequest();
  }
}

async function saveBody(
  response: Response,
  filePath: string,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  assertWithinSizeLimit(path.basename(filePath), getTotalByteCount(response) ?? 0);

  async function* readChunks(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      if (byteCount === 0 && Buffer.from(chunk).toString().trimStart().startsWith('<')) {
        throw new InputError('the server sent an HTML page in place of data.');
      }
      byteCount += chunk.length;
      assertWithinSizeLimit(path.basename(filePath), byteCount);
      onChunk(byteCount);
      yield chunk;
    }
  }
  await pipeline(readChunks, fs.createWriteStream(filePath));
}

/** The Content-Length of a compressed response is not the size of the file. */
function getTotalByteCount({ headers }: Response): number | null {
  return headers.has('content-encoding') ? null : Number(headers.get('content-length')) || null;
}

function describeFailure(error: unknown): string {
  if (error instanceof InputError) return error.message;
  // The message of a fetch error is only "fetch failed" or "terminated".
  const hasCause = typeof error === 'object' && error !== null && 'cause' in error;
  return `the transfer failed: ${getErrorMessage(hasCause ? error.cause : error)}.`;
}
