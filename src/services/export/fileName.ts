const FALLBACK = 'record';

// Windows refuses the first group and the device names; # and % break a file:// address.
// The rest are invisible, and some can make a name read backwards.
const UNSAFE = /[\\/:*?"<>|#%\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Takes a stored name: 60 characters of 4 bytes at most, which fits a file name's 255. */
export const exportFileName = (
  recordName: string,
  extension: string,
): string => {
  const stem = recordName
    .replace(UNSAFE, '_')
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${stem || FALLBACK}.${extension}`;
};
