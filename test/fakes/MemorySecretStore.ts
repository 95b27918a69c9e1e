import type { SecretStore } from '../../src/core/ports/SecretStore';

export class MemorySecretStore implements SecretStore {
  readonly secretsById = new Map<string, string>();

  async listSecretIds(): Promise<string[]> {
    return [...this.secretsById.keys()];
  }

  async getSecret(secretId: string): Promise<string | null> {
    return this.secretsById.get(secretId) ?? null;
  }

  async setSecret(secretId: string, secret: string): Promise<void> {
    this.secretsById.set(secretId, secret);
  }

  async deleteSecret(secretId: string): Promise<void> {
    this.secretsById.delete(secretId);
  }
}
