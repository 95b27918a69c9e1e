/** The system's keystore. An id consists of letters, digits, ".", "-" and "_". */
export interface SecretStore {
  listSecretIds(): Promise<string[]>;
  getSecret(secretId: string): Promise<string | null>;
  setSecret(secretId: string, secret: string): Promise<void>;
  /** A missing secret is not an error. */
  deleteSecret(secretId: string): Promise<void>;
}
