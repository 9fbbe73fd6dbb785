import type { StorageHost } from '../platform/storage';

export const browserStorageHost: StorageHost = {};
