import type { SqlPort } from 'src/types/storage';

export const sql: SqlPort = {};
