import { byteStringToBase64, utf8ByteString } from 'src/utils/base64';
import { shortestDecimal } from 'src/utils/format/float32';
import type { FilePiece, SensorTable } from './tables';

const ROWS_PER_PIECE = 1000;
const LINE_END = '\r\n';

/** An apostrophe keeps a spreadsheet from running the text as a formula. */
const textField = (text: string): string => {
  const inert = /^[=+\-@\t\r\0]/.test(text) ? `'${text}` : text;
  return /[",\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
};

/** Walks one sensor's samples. */
const cursorOf = (
  { name, series }: SensorTable,
  recordId: string,
  valueColumns: number,
) => ({
  ...series,
  position: 0,
  nextMs: series.tMs[0] ?? Infinity,
  rowStart: utf8ByteString(`${textField(recordId)},${textField(name)},`),
  rowEnd: ','.repeat(valueColumns - series.axes.length) + LINE_END,
});

type Cursor = ReturnType<typeof cursorOf>;

/** Takes the earliest samples of all sensors; at equal times the first sensor leads. */
const nextRows = (cursors: Cursor[]): string[] => {
  const rows: string[] = [];
  while (rows.length < ROWS_PER_PIECE) {
    let earliest = cursors[0]!;
    for (let index = 1; index < cursors.length; index++) {
      if (cursors[index]!.nextMs < earliest.nextMs) earliest = cursors[index]!;
    }
    const { axes, position, nextMs } = earliest;
    if (nextMs === Infinity) break;

    let row = earliest.rowStart + nextMs;
    for (let axis = 0; axis < axes.length; axis++)
      row += ',' + shortestDecimal(axes[axis]![position]!);
    rows.push(row + earliest.rowEnd);
    earliest.nextMs = earliest.tMs[++earliest.position] ?? Infinity;
  }
  return rows;
};

export function* writeCsv(
  tables: SensorTable[],
  recordId: string,
): Iterable<FilePiece> {
  const valueColumns = Math.max(...tables.map(({ axes }) => axes.length));
  const values = Array.from({ length: valueColumns }, (_, n) => `v${n}`);
  const header = ['record_id', 'sensor', 't_ms', ...values].join() + LINE_END;
  yield { base64: byteStringToBase64(header), samples: 0 };

  const cursors = tables.map(table => cursorOf(table, recordId, valueColumns));
  for (let rows; (rows = nextRows(cursors)).length > 0;)
    yield { base64: byteStringToBase64(rows.join('')), samples: rows.length };
}
