import type { LocalFile } from './FileStore';

export interface PhotoPicker {
  /**
   * Returns copies in the cache directory in the order of selection, which the caller deletes, or
   * an empty array when the user cancels. They can be HEIC and hold GPS data, so pass them through
   * `ImageScaler`. Throws `photosDenied` when the system withholds them.
   */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
}
