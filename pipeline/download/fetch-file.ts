// Node 20's fetch takes a cut chunked response for a whole one when the server sends "Connection: close".
import axios from 'axios';
import fs from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { toIsoDate } from '@/domain/date';

import { getErrorMessage, InputError } from '../input-error';
import { assertWithinSizeLimit } from '../readers/size-limit';

export type Progress = { filePath: string; byteCount: number; totalByteCount: number | null };

export type FetchOptions = {
  /** The idle timeout. A slow download that keeps receiving data has no deadline. */
  timeoutMs: number;
  onProgress?: (progress: Progress) => void;
};

const REQUEST_HEADERS = {
  Accept: '*/*',
  // Without compression, Content-Length is the size of the file.
  'Accept-Encoding': 'identity',
  // The server would close a keep-alive connection while the previous file is being checked.
  Connection: 'close',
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
    const { status, headers, data } = await axios.get<Readable>(url, {
      headers: REQUEST_HEADERS,
      responseType: 'stream',
      proxy: false,
      validateStatus: null,
      signal: controller.signal,
    });
    if (status !== 200) throw new InputError(`the server answered with status ${status}.`);

    const totalByteCount = Number(headers['content-length']) || null;
    assertWithinSizeLimit(path.basename(filePath), totalByteCount ?? 0);
    await saveBody(data, filePath, (byteCount) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
      onProgress?.({ filePath, byteCount, totalByteCount });
    });
    return toIsoDate(new Date(Date.parse(String(headers['last-modified'])) || Date.now()));
  } catch (error) {
    if (controller.signal.aborted) {
      throw new InputError(`${url}: timeout: no data for ${timeoutMs / 1000} s.`);
    }
    if (error instanceof InputError) throw new InputError(`${url}: ${error.message}`);
    throw new InputError(`${url}: the transfer failed: ${getErrorMessage(error)}.`);
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response that was refused before its end.
    abortRequest();
  }
}

async function saveBody(
  body: Readable,
  filePath: string,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  async function* checkChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      if (byteCount === 0 && chunk.toString().trimStart().startsWith('<')) {
        throw new InputError('the server sent an HTML page in place of data.');
      }
      byteCount += chunk.length;
      assertWithinSizeLimit(path.basename(filePath), byteCount);
      onChunk(byteCount);
      yield chunk;
    }
  }
  await pipeline(checkChunks(body), fs.createWriteStream(filePath));
}
