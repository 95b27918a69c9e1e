/** The quick action in the menu of the app's icon. */
export interface ScanShortcut {
  setTitle(title: string): Promise<void>;
  /** Also reports the use that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
