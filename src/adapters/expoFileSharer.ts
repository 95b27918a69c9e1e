import { shareAsync } from 'expo-sharing';

import { SHARE_RELEASE_DELAY_MS, type FileSharer } from '../core/ports/FileSharer';

export const expoFileSharer: FileSharer = {
  async shareFile(uri, mimeType, onRelease) {
    await shareAsync(uri, { mimeType });
    if (onRelease) {
      setTimeout(onRelease, SHARE_RELEASE_DELAY_MS);
    }
  },
};
