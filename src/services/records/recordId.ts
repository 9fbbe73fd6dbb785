import { customAlphabet } from 'nanoid';

/** Letters only, so that a spreadsheet never takes an id for a number or a formula. */
export const newRecordId: () => string = customAlphabet(
  'abcdefghijklmnopqrstuvwxyz',
  20,
);
