import type { FilesPort } from 'src/types/storage';

export const files: FilesPort = {};
