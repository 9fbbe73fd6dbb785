import type { SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlPort } from 'src/types/storage';

let database: SQLiteDatabase | undefined;

const open = async (): Promise<SQLiteDatabase> => {
  const { default: SQLite } = await import('react-native-sqlite-storage');
  SQLite.enablePromise(true);
  return SQLite.openDatabase({ name: 'records.db', location: 'default' });
};

export const sql: SqlPort = {
  execute: async (statement, params = []) => {
    database ??= await open();
    const [{ rows }] = await database.executeSql(statement, params);
    return rows.raw();
  },
};
