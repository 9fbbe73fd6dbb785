import type { FilesPort } from 'src/types/storage';
import { oncePer } from 'src/utils/oncePer';

const EXPORTS = 'exports';

export const exportFolderOf = (recordId: string): string =>
  `${EXPORTS}/${recordId}`;

/** A leftover is tried again at the next launch, so a failure is only logged. */
export const discardExport = (
  files: FilesPort,
  folder: string,
): Promise<void> => files.remove(folder).catch(error => console.warn(error));

/** Removes the exports of earlier launches, once in the life of the process. */
export const sweepOldExports = oncePer((files: FilesPort) =>
  discardExport(files, EXPORTS),
);

export const discardExportsOf = async (
  files: FilesPort,
  recordIds: string[],
): Promise<void> => {
  await Promise.all(
    recordIds.map(id => discardExport(files, exportFolderOf(id))),
  );
};
