/** A value or a row that was left out. It is reported, and the build continues. */
export type Problem = {
  /** File, row and column, or file and JSON path. */
  location: string;
  value: string;
  reason: string;
};

export function formatProblem({ location, value, reason }: Problem): string {
  return `${location}: ${JSON.stringify(value)}: ${reason}`;
}
