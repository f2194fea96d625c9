import type { Command } from 'commander';

import { ContentError } from '../content/content-error';
import { InputError } from '../input-error';

/** Prints an input or system error as its message. Only a programming error keeps its stack trace. */
export function runCommand(command: Command): void {
  // The reader of a pipe, such as `head`, may close it before the output ends.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });

  command.parseAsync().catch((error: unknown) => {
    const isSystemError = error instanceof Error && 'syscall' in error;
    const isExpected = error instanceof InputError || error instanceof ContentError || isSystemError;
    console.error(isExpected ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  });
}
