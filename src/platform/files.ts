import type { FilesPort } from 'src/types/storage';

const locate = async (path: string) => {
  const fs = await import('@dr.pogodin/react-native-fs');
  return { fs, absolute: `${fs.CachesDirectoryPath}/${path}` };
};

export const files: FilesPort = {
  create: async path => {
    const { fs, absolute } = await locate(path);
    await fs.mkdir(absolute.slice(0, absolute.lastIndexOf('/')));
    await fs.writeFile(absolute, '', 'base64');
    return absolute;
  },
  append: async (path, base64) => {
    const { fs, absolute } = await locate(path);
    await fs.appendFile(absolute, base64, 'base64');
  },
  remove: async path => {
    const { fs, absolute } = await locate(path);
    if (await fs.exists(absolute)) await fs.unlink(absolute);
  },
};
