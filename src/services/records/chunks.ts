import type {
  MeasurementRecord,
  SampleBlock,
  SensorSeries,
} from 'src/types/records';
import type { SqlPort } from 'src/types/storage';
import type { Database } from './database';
import { requireRecord, type StoredRecord } from './recordRows';
import { packSamples, samplesPerChunk, unpackSamples } from './sampleCodec';

/** 128 KB a query: far below Android's 2 MB cursor window, and unpacked without a stutter. */
const CHUNKS_PER_READ = 32;

const EXTEND_CHUNK = `INSERT OR REPLACE INTO chunks VALUES (?1, ?2, ?3, coalesce(
  (SELECT samples FROM chunks
   WHERE record_key = ?1 AND sensor_index = ?2 AND chunk_index = ?3), '') || ?4)`;

const axisCountOf = (record: MeasurementRecord, sensorIndex: number) => {
  const sensor = record.sensors[sensorIndex];
  if (!sensor) throw new RangeError(`The record has no sensor ${sensorIndex}`);
  return sensor.axes.length;
};

/** Tops up each sensor's last chunk before starting another. Returns the new counts. */
export const appendBlocks = async (
  sql: SqlPort,
  { key, record, sampleCounts }: StoredRecord,
  blocks: SampleBlock[],
): Promise<number[]> => {
  const counts = [...sampleCounts];
  for (const block of blocks) {
    const { sensorIndex, tMs, values } = block;
    const axisCount = axisCountOf(record, sensorIndex);
    if (values.length !== tMs.length * axisCount)
      throw new RangeError(`Each sample needs ${axisCount} values`);

    const capacity = samplesPerChunk(axisCount);
    const before = counts[sensorIndex]!;
    for (let from = 0; from < tMs.length;) {
      const chunkIndex = Math.floor((before + from) / capacity);
      const to = Math.min((chunkIndex + 1) * capacity - before, tMs.length);
      const packed = packSamples(block, axisCount, from, to);
      await sql.execute(EXTEND_CHUNK, [key, sensorIndex, chunkIndex, packed]);
      from = to;
    }
    counts[sensorIndex] = before + tMs.length;
  }
  return counts;
};

/** Reads in several turns, so that a running measurement can write in between. */
export const readChunks = async (
  database: Database,
  id: string,
  sensorIndex: number,
): Promise<SensorSeries> => {
  const { record, sampleCounts } = await database.read(sql =>
    requireRecord(sql, id),
  );
  const axisCount = axisCountOf(record, sensorIndex);
  const count = sampleCounts[sensorIndex]!;
  const series = {
    tMs: new Int32Array(count),
    axes: Array.from({ length: axisCount }, () => new Float32Array(count)),
  };

  for (let filled = 0, first = 0; filled < count; first += CHUNKS_PER_READ) {
    const rows = await database.read(sql =>
      sql.execute<{ samples: string }>(
        `SELECT samples FROM chunks JOIN records USING (record_key)
         WHERE id = ? AND sensor_index = ? AND chunk_index >= ? AND chunk_index < ?
         ORDER BY chunk_index`,
        [id, sensorIndex, first, first + CHUNKS_PER_READ],
      ),
    );
    if (rows.length === 0) throw new Error(`Record ${id} is missing samples`);
    for (const { samples } of rows)
      filled = unpackSamples(samples, series, filled);
  }
  return series;
};
