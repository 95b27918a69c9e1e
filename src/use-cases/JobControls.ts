export interface JobControls {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}
