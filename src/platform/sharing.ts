import Share from 'react-native-share';
import type { SharingPort } from 'src/types/platform';

// Android reports many completed shares as cancelled, so the result is ignored.
export const sharing: SharingPort = {
  shareText: async (title, message) => {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
  shareFile: async (path, type) => {
    await Share.open({ url: `file://${path}`, type, failOnCancel: false });
  },
};
