import type { FilesPort } from 'src/types/storage';
import type { SqlHost } from './storageSql';

export interface FilesHost extends Pick<SqlHost, 'crossBridge'> {
  /** Each cached file's base64 pieces, by path. */
  cache: Map<string, string[]>;
  deliverFile(name: string, mimeType: string, base64Pieces: string[]): void;
}

const CACHE_FOLDER = '/data/user/0/com.devicesensorinspector/cache/';

export const createFilesStandIn = (
  { cache, crossBridge, deliverFile }: FilesHost,
  isDiskFull: () => boolean,
) => {
  const piecesOf = (path: string): string[] => {
    const pieces = cache.get(path);
    if (!pieces) throw new Error(`ENOENT: no such file or directory, ${path}`);
    return pieces;
  };

  const files: FilesPort = {
    create: async path => {
      cache.set(path, []);
      return CACHE_FOLDER + path;
    },
    append: async (path, base64) => {
      await crossBridge();
      if (isDiskFull())
        throw new Error('write failed: ENOSPC (No space left on device)');
      piecesOf(path).push(base64);
    },
    remove: async path => {
      for (const cached of [...cache.keys()]) {
        if (cached === path || cached.startsWith(`${path}/`))
          cache.delete(cached);
      }
    },
  };

  const shareFile = async (absolute: string, mimeType: string) => {
    // Android reads the path out of a file:// address, where #, ? and % have meanings.
    const path = decodeURIComponent(absolute.replace(/[#?].*/, ''));
    deliverFile(
      path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      piecesOf(path.slice(CACHE_FOLDER.length)),
    );
  };

  return { files, shareFile };
};
