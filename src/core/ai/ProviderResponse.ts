export interface ProviderResponse {
  status: number;
  /** By lower-case name. */
  headers: Record<string, unknown>;
  /** The parsed JSON, or the text when it is not JSON. */
  body: unknown;
}
