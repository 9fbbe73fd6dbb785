import { createStore } from 'zustand/vanilla';
import { createFilesStandIn, type FilesHost } from './storageFiles';
import { createSqlStandIn, type SqlHost } from './storageSql';

export type StorageHost = SqlHost & FilesHost;

export const createStorageStandIn = (host: StorageHost) => {
  const state = createStore(() => ({
    diskFull: false,
    /** Null until the database has been opened. */
    databaseBytes: null as number | null,
  }));
  const isDiskFull = () => state.getState().diskFull;
  return {
    ...createSqlStandIn(host, isDiskFull, databaseBytes =>
      state.setState({ databaseBytes }),
    ),
    ...createFilesStandIn(host, isDiskFull),
    state,
    setDiskFull: (diskFull: boolean): void => state.setState({ diskFull }),
  };
};
