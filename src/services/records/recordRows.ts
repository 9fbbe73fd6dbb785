import type {
  MeasurementRecord,
  Pause,
  RecordedSensor,
  RecordSummary,
} from 'src/types/records';
import type { SqlPort, SqlValue } from 'src/types/storage';

type SummaryRow = Omit<RecordSummary, 'sampleCount' | 'sensorCount'> & {
  sampleCounts: string;
};

interface FullRow extends SummaryRow {
  key: number;
  requestedIntervalMs: number;
  pauses: string;
  sensors: string;
}

export interface StoredRecord {
  /** What the record's chunks refer to it by. */
  key: number;
  /** By sensor. */
  sampleCounts: number[];
  record: MeasurementRecord;
}

export type RecordCondition = 'id = ?' | 'is_draft = 1';

const SUMMARY_COLUMNS = `id, name, mode, started_at AS startedAt,
  duration_ms AS durationMs, sample_counts AS sampleCounts`;

const sum = (counts: number[]): number => counts.reduce((a, b) => a + b, 0);

export const selectSummaries = async (
  sql: SqlPort,
): Promise<RecordSummary[]> => {
  const rows = await sql.execute<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM records WHERE is_draft = 0
     ORDER BY started_at DESC, record_key DESC`,
  );
  return rows.map(({ sampleCounts, ...row }) => {
    const counts: number[] = JSON.parse(sampleCounts);
    return { ...row, sensorCount: counts.length, sampleCount: sum(counts) };
  });
};

/** The first record made that meets the condition. */
export const selectRecord = async (
  sql: SqlPort,
  condition: RecordCondition,
  params: SqlValue[] = [],
): Promise<StoredRecord | null> => {
  const [row] = await sql.execute<FullRow>(
    `SELECT ${SUMMARY_COLUMNS}, record_key AS "key", pauses, sensors,
       requested_interval_ms AS requestedIntervalMs
     FROM records WHERE ${condition} ORDER BY record_key LIMIT 1`,
    params,
  );
  if (!row) return null;
  const { key, sampleCounts: countsJson, ...fields } = row;
  const sampleCounts: number[] = JSON.parse(countsJson);
  const record = {
    ...fields,
    endedAt: row.startedAt + row.durationMs,
    sampleCount: sum(sampleCounts),
    pauses: JSON.parse(row.pauses) as Pause[],
    sensors: JSON.parse(row.sensors) as RecordedSensor[],
  };
  return { key, sampleCounts, record };
};

export const requireRecord = async (
  sql: SqlPort,
  id: string,
): Promise<StoredRecord> => {
  const stored = await selectRecord(sql, 'id = ?', [id]);
  if (!stored) throw new Error(`There is no record ${id}`);
  return stored;
};
