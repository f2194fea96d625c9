import type { HelpType } from './help-type';

/** A self-test result that the user chose to keep. The answers are never stored. */
export type KeptResult = {
  /** ISO timestamp. */
  date: string;
  topTypes: HelpType[];
};
