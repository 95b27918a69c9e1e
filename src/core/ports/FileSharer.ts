export interface FileSharer {
  /**
   * Opens the share sheet for one file; recipients see the last segment of `uri` as its name.
   * Resolves on cancel too, and the recipient may read the file after that.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
