/**
 * Step N takes the database from version N to N + 1. Add steps; never edit one.
 * Android 7 has SQLite 3.9: no UPSERT, RETURNING, JSON or window functions.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      record_key INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      is_draft INTEGER NOT NULL,
      name TEXT NOT NULL,
      mode TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      duration_ms INTEGER NOT NULL,
      requested_interval_ms INTEGER NOT NULL,
      sample_counts TEXT NOT NULL,
      pauses TEXT NOT NULL,
      sensors TEXT NOT NULL
    )`,
    `CREATE TABLE chunks (
      record_key INTEGER NOT NULL,
      sensor_index INTEGER NOT NULL,
      chunk_index INTEGER NOT NULL,
      samples TEXT NOT NULL,
      UNIQUE (record_key, sensor_index, chunk_index)
    )`,
  ],
];
