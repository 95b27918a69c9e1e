import { requireNativeModule } from 'expo';
import * as z from 'zod';

import { AppError } from '../core/AppError';
import type { ErrorCode } from '../core/errorCodes';
import { PRO_PRODUCT_ID, type Billing, type Ownership } from '../core/ports/Billing';

/** The interface of modules/store-billing. */
interface StoreBillingModule {
  getPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<Ownership>;
  /** Also finishes or acknowledges the purchase that it finds. */
  getOwnership(productId: string): Promise<Ownership>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onOwnershipChange', listener: () => void): { remove(): void };
}

const ERROR_CODE_BY_NATIVE_CODE = new Map<unknown, ErrorCode>([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_UNREACHABLE', 'storeUnreachable'],
]);

const nativeErrorSchema = z.object({ code: z.string() });

export function createStoreBilling(): Billing {
  const store = requireNativeModule<StoreBillingModule>('StoreBilling');
  const isOwned = (): Promise<Ownership> => store.getOwnership(PRO_PRODUCT_ID).catch(throwAppError);
  return {
    getPrice: () => store.getPrice(PRO_PRODUCT_ID).catch(throwAppError),
    buy: () => store.purchaseProduct(PRO_PRODUCT_ID).catch(throwAppError),
    restore: () => store.syncPurchases().then(isOwned, throwAppError),
    isOwned,
    subscribe(listener) {
      const subscription = store.addListener('onOwnershipChange', listener);
      return () => subscription.remove();
    },
  };
}

function throwAppError(error: unknown): never {
  const nativeCode = nativeErrorSchema.safeParse(error).data?.code;
  throw new AppError(ERROR_CODE_BY_NATIVE_CODE.get(nativeCode) ?? 'storeFailed', String(error));
}
