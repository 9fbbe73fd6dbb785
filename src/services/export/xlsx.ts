import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import type { SensorSeries } from 'src/types/records';
import { bytesToByteString, byteStringToBase64 } from 'src/utils/base64';
import { shortestDecimal } from 'src/utils/format/float32';
import SheetJS from 'xlsx/dist/xlsx.mini.min';
import type { FilePiece, SensorTable } from './tables';

const CELLS_PER_PIECE = 1000;
const COLUMN_WIDTH = 16;
const SHEET_PATH = /^xl\/worksheets\/sheet(\d+)\.xml$/;
const FASTEST = { level: 1 } as const;

/** The files of a workbook that has every sheet with its header row, by path. */
const emptyWorkbook = (tables: SensorTable[]): Record<string, Uint8Array> => {
  const book = SheetJS.utils.book_new();
  for (const { name, axes } of tables) {
    const header = [
      't_ms',
      ...axes.map(axis => axis.name + (axis.unit && ` (${axis.unit})`)),
    ];
    const sheet = SheetJS.utils.aoa_to_sheet([header]);
    sheet['!cols'] = header.map(() => ({ wch: COLUMN_WIDTH }));
    SheetJS.utils.book_append_sheet(book, sheet, name);
  }
  const file = SheetJS.write(book, { type: 'array', bookSST: true });
  return unzipSync(new Uint8Array(file));
};

/** A sheet's XML before and after the place for its samples. */
const splitSheet = (sheet: Uint8Array, { series }: SensorTable) => {
  const last = { r: series.tMs.length, c: series.axes.length };
  const xml = strFromU8(sheet).replace(
    /<dimension ref="[^"]*"/,
    `<dimension ref="A1:${SheetJS.utils.encode_cell(last)}"`,
  );
  const at = xml.indexOf('</sheetData>');
  return { before: xml.slice(0, at), after: xml.slice(at) };
};

/** Rows and cells without an address follow the one before, which saves a third of the text. */
const rowsXml = ({ tMs, axes }: SensorSeries, from: number, to: number) => {
  const rows: string[] = [];
  for (let sample = from; sample < to; sample++) {
    let row = '<row><c><v>' + tMs[sample] + '</v></c>';
    for (let axis = 0; axis < axes.length; axis++) {
      const value = shortestDecimal(axes[axis]![sample]!);
      row += value ? '<c><v>' + value + '</v></c>' : '<c/>';
    }
    rows.push(row + '</row>');
  }
  return rows.join('');
};

/** SheetJS alone would hold every cell in memory, so the rows are streamed into its sheets. */
export function* writeXlsx(tables: SensorTable[]): Iterable<FilePiece> {
  const parts = Object.entries(emptyWorkbook(tables));
  let zipped = '';
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped += bytesToByteString(bytes);
  });
  const takePiece = (samples: number): FilePiece => {
    const base64 = byteStringToBase64(zipped);
    zipped = '';
    return { base64, samples };
  };

  for (const [path, content] of parts) {
    yield takePiece(0);
    const entry = new ZipDeflate(path, FASTEST);
    zip.add(entry);
    const table = tables[Number(SHEET_PATH.exec(path)?.[1]) - 1];
    if (!table) {
      entry.push(content, true);
      continue;
    }

    const { before, after } = splitSheet(content, table);
    const count = table.series.tMs.length;
    const step = Math.ceil(CELLS_PER_PIECE / (1 + table.axes.length));
    entry.push(strToU8(before));
    for (let from = 0; from < count; from += step) {
      const to = Math.min(from + step, count);
      entry.push(strToU8(rowsXml(table.series, from, to)));
      yield takePiece(to - from);
    }
    entry.push(strToU8(after), true);
  }
  zip.end();
  yield takePiece(0);
}
