export interface StorageHost {}

export const createStorageStandIn = (_host: StorageHost) => ({
  sql: {},
  files: {},
  shareFile: async (_path: string, _mimeType: string) => {},
});
