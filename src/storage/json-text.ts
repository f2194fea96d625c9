const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns undefined where `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** True where the UTF-8 encoding of `text` has at most `maxByteCount` bytes. */
export function isWithinByteLimit(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return true;
  return new TextEncoder().encode(text).length <= maxByteCount;
}
