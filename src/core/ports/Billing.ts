export const PRO_PRODUCT_ID = 'ownleaf_pro_lifetime';

/**
 * `pending`: the payment awaits approval or settlement. `unknown`: the store gave no answer that
 * can be trusted.
 */
export type Ownership =
  | { status: 'owned'; transactionId: string }
  | { status: 'notOwned' | 'pending' | 'unknown' };

/**
 * The store's billing for the one product. A call rejects with `cancelled`, `storeUnreachable` or
 * `storeFailed`.
 */
export interface Billing {
  /** Returns the price as the store formats it. Needs the network. */
  getPrice(): Promise<string>;
  buy(): Promise<Ownership>;
  /** May ask the user to sign in to the store, so call it only on the user's request. */
  restore(): Promise<Ownership>;
  /** Reads the store's cache on the device, which can omit a purchase while offline. */
  isOwned(): Promise<Ownership>;
  /** Reports that the ownership may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
