/** An error in a file or an argument that the editor can fix. Commands print it without a stack trace. */
export class InputError extends Error {}

export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}
