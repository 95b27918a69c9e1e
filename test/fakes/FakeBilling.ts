import { AppError } from '../../src/core/AppError';
import type { Billing, Ownership } from '../../src/core/ports/Billing';
import type { KeyValueStore } from '../../src/core/ports/KeyValueStore';

const STATUS_KEY = 'fakeStoreStatus';

type AccountStatus = 'owned' | 'notOwned' | 'pending';

/** A store that charges nothing. Its account lives in `accountStore`, so it outlasts a relaunch. */
export class FakeBilling implements Billing {
  /** How the next purchases end. */
  purchaseOutcome: 'owned' | 'pending' | 'cancelled' | 'storeFailed' = 'owned';
  isOnline: () => boolean;
  private readonly accountStore: KeyValueStore;
  private readonly listeners = new Set<() => void>();

  constructor(accountStore: KeyValueStore, isOnline = (): boolean => true) {
    this.accountStore = accountStore;
    this.isOnline = isOnline;
  }

  async getPrice(): Promise<string> {
    this.assertOnline();
    return '$14.99';
  }

  async buy(): Promise<Ownership> {
    this.assertOnline();
    const outcome = this.purchaseOutcome;
    if (outcome === 'cancelled' || outcome === 'storeFailed') {
      throw new AppError(outcome, `purchaseOutcome is ${outcome}`);
    }
    await this.setAccountStatus(outcome);
    return this.isOwned();
  }

  restore(): Promise<Ownership> {
    return this.isOwned();
  }

  /** Offline it omits the purchase, as a stale cache of Google Play does. */
  async isOwned(): Promise<Ownership> {
    const [status] = this.isOnline() ? await this.accountStore.getValues([STATUS_KEY]) : [];
    if (status === 'owned') {
      return { status, transactionId: 'test-transaction' };
    }
    return { status: status === 'pending' ? status : 'notOwned' };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates a change outside the app: an approval, a refund or a purchase on another device. */
  async setAccountStatus(status: AccountStatus): Promise<void> {
    await this.accountStore.setValues([[STATUS_KEY, status]]);
    for (const listener of this.listeners) {
      listener();
    }
  }

  private assertOnline(): void {
    if (!this.isOnline()) {
      throw new AppError('storeUnreachable', 'isOnline is false');
    }
  }
}
