import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlPort, SqlValue } from 'src/types/storage';

export interface SqlHost {
  loadSqlite(): Promise<SqlJsStatic>;
  loadDatabase(): Promise<Uint8Array | undefined>;
  saveDatabase(bytes: Uint8Array): Promise<void>;
  /** The trip to a native module and back, during which the screen can draw. */
  crossBridge(): Promise<void>;
}

const MAX_PARAMS = 999;
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const NO_PAGE_LIMIT = 0xfffffffe;
/** The Records list redraws between tasks, so a bulk write takes few of them. */
const BULK_STATEMENTS_PER_TASK = 1000;
const TYPED_VERBS = ['INSERT', 'UPDATE', 'DELETE'];

/** Outside those verbs the library binds every parameter as text. */
const asQueryText = (value: SqlValue): string => String(value ?? '');

const rowsOf = (database: Database, statement: string, params: SqlValue[]) => {
  if (params.length > MAX_PARAMS) throw new Error('too many SQL variables');
  const prepared = database.prepare(statement, params);
  try {
    const rows = [];
    while (prepared.step()) rows.push(prepared.getAsObject());
    if (rows.some(row => JSON.stringify(row).length > CURSOR_WINDOW_BYTES))
      throw new Error('Row too big to fit into CursorWindow');
    return rows;
  } finally {
    prepared.free();
  }
};

/** Real SQLite, behaving as it does behind react-native-sqlite-storage on Android. */
export const createSqlStandIn = (
  host: SqlHost,
  isDiskFull: () => boolean,
  onSize: (bytes: number) => void,
) => {
  let opening: Promise<Database> | undefined;
  let savingLater = false;
  let bulkStatements = 0;
  let inTransaction = false;

  const open = async (): Promise<Database> => {
    const [sqlite, bytes] = await Promise.all([
      host.loadSqlite(),
      host.loadDatabase(),
    ]);
    // sql.js would write into the bytes that it is given.
    const database = new sqlite.Database(bytes?.slice());
    database.run('CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)');
    onSize(bytes?.length ?? 0);
    return database;
  };

  const save = async (database: Database): Promise<void> => {
    const bytes = database.export();
    await host.saveDatabase(bytes);
    onSize(bytes.length);
  };

  const sql: SqlPort = {
    execute: async <Row>(statement: string, params: SqlValue[] = []) => {
      const database = await (opening ??= open());
      const verb = /^\s*(\S*)/.exec(statement)![1]!.toUpperCase();
      if (!savingLater || ++bulkStatements % BULK_STATEMENTS_PER_TASK === 0)
        await host.crossBridge();
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(verb))
        inTransaction = verb === 'BEGIN';

      if (verb === 'INSERT' && isDiskFull()) {
        // Outgrowing the page limit raises a real SQLITE_FULL, rollback and all.
        database.run('PRAGMA max_page_count = 1');
        try {
          database.run('INSERT INTO android_metadata VALUES (zeroblob(1e6))');
        } finally {
          database.run(`PRAGMA max_page_count = ${NO_PAGE_LIMIT}`);
        }
      }

      const bound = TYPED_VERBS.includes(verb)
        ? params
        : params.map(asQueryText);
      const rows = rowsOf(database, statement, bound);
      if (verb === 'COMMIT' && !savingLater) await save(database);
      return rows as Row[];
    },
  };

  /** Saving copies the whole database, which is too slow after each of a thousand commits. */
  const inBulk = async (work: () => Promise<void>): Promise<void> => {
    savingLater = true;
    try {
      await work();
    } finally {
      savingLater = false;
      // Saving reopens the database; an open transaction will save at its own commit.
      if (opening && !inTransaction) await save(await opening);
    }
  };

  return { sql, inBulk };
};
