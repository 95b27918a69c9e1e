import { SHARE_RELEASE_DELAY_MS, type FileSharer } from '../../../src/core/ports/FileSharer';

/** Shares a file by downloading it. */
export const downloadFileSharer: FileSharer = {
  async shareFile(uri, _mimeType, onRelease) {
    // A download does not pass through the service worker that serves `uri`.
    const response = await fetch(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
    if (onRelease) {
      setTimeout(onRelease, SHARE_RELEASE_DELAY_MS);
    }
  },
};
