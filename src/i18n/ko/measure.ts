import type { measure as english } from '../en/measure';

export const measure: typeof english = {};
