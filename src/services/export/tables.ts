import type { Axis, SensorSeries } from 'src/types/records';

/** One sensor's part of an export. */
export interface SensorTable {
  name: string;
  axes: Axis[];
  series: SensorSeries;
}

/** The next part of a file. Making one takes well under a tenth of a second. */
export interface FilePiece {
  base64: string;
  /** How many samples it adds. */
  samples: number;
}

export type FileWriter = (
  tables: SensorTable[],
  recordId: string,
) => Iterable<FilePiece>;
