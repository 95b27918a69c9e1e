import { AppError } from '../core/AppError';
import { PRO_PRODUCT_ID, type Ownership } from '../core/ports/Billing';
import type { Runtime } from './Runtime';

export type PurchaseStatus = Exclude<Ownership['status'], 'unknown'>;

/** Brings the cached entitlement in line with the store. A rejected check changes nothing. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const { billing } = runtime.services;
  const { entitlement } = runtime.storage;
  const cachedEntitlement = entitlement.getValue();
  const ownership = await billing.isOwned();
  if (ownership.status === 'owned') {
    await unlockPro(runtime, ownership.transactionId);
  } else if (ownership.status === 'notOwned' && cachedEntitlement?.proUnlocked) {
    await assertStoreReachable(runtime);
    // A purchase or a restore that finished during this check is newer than its answer.
    await entitlement.updateValue((current) => (current === cachedEntitlement ? null : current));
  }
}

export async function buyPro(runtime: Runtime): Promise<PurchaseStatus> {
  return applyOwnership(runtime, await runtime.services.billing.buy());
}

/** Never locks Pro. */
export async function restorePro(runtime: Runtime): Promise<PurchaseStatus> {
  return applyOwnership(runtime, await runtime.services.billing.restore());
}

async function applyOwnership(runtime: Runtime, ownership: Ownership): Promise<PurchaseStatus> {
  if (ownership.status === 'unknown') {
    throw new AppError('storeFailed', 'ownership status is unknown');
  }
  if (ownership.status === 'owned') {
    await unlockPro(runtime, ownership.transactionId);
  } else if (ownership.status === 'notOwned') {
    await assertStoreReachable(runtime);
  }
  return ownership.status;
}

/** `notOwned` counts only while the store is reachable, and the price query proves that it is. */
async function assertStoreReachable({ services }: Runtime): Promise<void> {
  await services.billing.getPrice();
}

function unlockPro({ storage }: Runtime, transactionId: string): Promise<void> {
  return storage.entitlement.updateValue(() => ({
    proUnlocked: true,
    productId: PRO_PRODUCT_ID,
    transactionId,
    verifiedAt: new Date().toISOString(),
  }));
}
