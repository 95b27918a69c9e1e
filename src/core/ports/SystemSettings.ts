export interface SystemSettings {
  /** The user's first locale. `languageTag` follows BCP 47, and `regionCode` ISO 3166-1. */
  getLocale(): { languageTag: string; regionCode: string | null };
  /** Leaves the app for its page in the system's settings. */
  openAppSettings(): Promise<void>;
}
