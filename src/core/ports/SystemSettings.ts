export interface SystemSettings {
  /** The user's first locale. `languageTag` follows BCP 47, and `regionCode` ISO 3166-1. */
  getLocale(): { languageTag: string; regionCode: string | null };
  /** Applies to the system's bars, pickers and share sheet while they show over the app. */
  setAppTheme(theme: 'dark' | 'light' | 'system'): void;
  /** Leaves the app for its page in the system's settings. */
  openAppSettings(): Promise<void>;
}
