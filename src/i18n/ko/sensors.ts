import type { sensors as english } from '../en/sensors';

export const sensors: typeof english = {};
