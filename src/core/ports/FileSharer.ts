// Neither system reports when the recipient has read the file, and a transfer to a nearby device
// starts only once the other person accepts it.
export const SHARE_RELEASE_DELAY_MS = 5 * 60_000;

export interface FileSharer {
  /**
   * Opens the share sheet for one file; recipients see the last segment of `uri` as its name.
   * Resolves when the sheet closes, without telling a cancel from a share. The recipient may read
   * the file until `onRelease` is called.
   */
  shareFile(uri: string, mimeType: string, onRelease?: () => void): Promise<void>;
}
