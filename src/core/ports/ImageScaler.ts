import type { Size } from '../geometry/shapes';
import type { LocalFile } from './FileStore';

/** A file whose pixels are upright. The size is in pixels. */
export interface ImageFile extends LocalFile, Size {}

export interface ImageScaler {
  /**
   * Writes an upright copy without metadata to the cache directory, which the caller moves or
   * deletes. It is a PNG where `file` can be transparent, and otherwise a JPEG. Reads whatever the
   * system reads, HEIC included, and throws `unreadableImage` for the rest.
   */
  scaleImage(file: LocalFile, maxPixelCount: number): Promise<ImageFile>;
}
