export type SourceLocation = { filePath: string; lineNumber: number };

export class ContentError extends Error {
  constructor({ filePath, lineNumber }: SourceLocation, message: string) {
    super(`${filePath}:${lineNumber}: ${message}`);
    this.name = 'ContentError';
  }
}
