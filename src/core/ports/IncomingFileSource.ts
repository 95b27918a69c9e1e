/** A file of another app. Only `FileStore.copyFile` can read its `uri`. */
export interface IncomingFile {
  uri: string;
  name: string;
  mimeType: string | null;
}

/** The files that other apps open with Ownleaf or share to it. */
export interface IncomingFileSource {
  /**
   * Calls `listener` for each delivery, including the one that launched the app. Its files, if any,
   * are readable until its promise settles. Returns the function that unsubscribes.
   */
  subscribe(listener: (files: IncomingFile[]) => Promise<unknown>): () => void;
}
