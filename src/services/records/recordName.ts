export const MAX_NAME_LENGTH = 60;

export type NameProblem = 'empty' | 'tooLong';

// Pasted text can bring line breaks, and SQLite would cut a name at a NUL.
const tidy = (typed: string): string =>
  typed
    .normalize('NFC')
    // eslint-disable-next-line no-control-regex
    .replace(/[\u0000-\u001F\u007F-\u009F\u2028\u2029]+/g, ' ')
    .trim();

/** An emoji counts as one character, though it takes two UTF-16 units. */
export const recordNameProblem = (typed: string): NameProblem | null => {
  const { length } = Array.from(tidy(typed));
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
};

/** The name as it is stored, or null when it is not 1 to 60 characters long. */
export const cleanRecordName = (typed: string): string | null =>
  recordNameProblem(typed) ? null : tidy(typed);
