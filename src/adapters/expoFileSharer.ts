import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../core/ports/FileSharer';

export const expoFileSharer: FileSharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
