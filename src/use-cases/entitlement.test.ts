import { startRuntimeWithoutEngine } from '../../test/testRuntime';
import { buyPro, refreshEntitlement, restorePro } from './entitlement';

const isProUnlocked = (runtime) => runtime.storage.entitlement.getValue()?.proUnlocked ?? false;

async function startProRuntime() {
  const runtime = await startRuntimeWithoutEngine();
  await buyPro(runtime);
  return runtime;
}

describe('buyPro', () => {
  it('caches the entitlement for the next launch', async () => {
    const { services } = await startProRuntime();

    const runtime = await startRuntimeWithoutEngine(services);

    expect(runtime.storage.entitlement.getValue()).toMatchObject({
      proUnlocked: true,
      productId: 'ownleaf_pro_lifetime',
      transactionId: 'test-transaction',
    });
  });

  it('keeps Pro locked while the payment is pending', async () => {
    const runtime = await startRuntimeWithoutEngine();
    runtime.services.billing.purchaseOutcome = 'pending';

    expect(await buyPro(runtime)).toBe('pending');
    expect(isProUnlocked(runtime)).toBe(false);
  });

  it('rejects a purchase that the store cannot verify', async () => {
    const runtime = await startRuntimeWithoutEngine();
    runtime.services.billing.buy = async () => ({ status: 'unknown' });

    await expect(buyPro(runtime)).rejects.toMatchObject({ code: 'storeFailed' });
  });
});

describe('refreshEntitlement', () => {
  it('unlocks a purchase made on another device', async () => {
    const runtime = await startRuntimeWithoutEngine();
    await runtime.services.billing.setAccountStatus('owned');

    await refreshEntitlement(runtime);

    expect(isProUnlocked(runtime)).toBe(true);
  });

  it('locks Pro after a refund', async () => {
    const runtime = await startProRuntime();
    await runtime.services.billing.setAccountStatus('notOwned');

    await refreshEntitlement(runtime);

    expect(isProUnlocked(runtime)).toBe(false);
  });

  it('keeps Pro when an offline store omits the purchase', async () => {
    const runtime = await startProRuntime();
    runtime.services.billing.isOnline = () => false;

    await expect(refreshEntitlement(runtime)).rejects.toMatchObject({ code: 'storeUnreachable' });

    expect(isProUnlocked(runtime)).toBe(true);
  });

  it('keeps Pro when the ownership is unknown', async () => {
    const runtime = await startProRuntime();
    runtime.services.billing.isOwned = async () => ({ status: 'unknown' });

    await refreshEntitlement(runtime);

    expect(isProUnlocked(runtime)).toBe(true);
  });

  it('keeps a purchase that finishes during the check', async () => {
    const runtime = await startProRuntime();
    await runtime.services.billing.setAccountStatus('notOwned');
    runtime.services.billing.getPrice = () => buyPro(runtime).then(() => '$1');

    await refreshEntitlement(runtime);

    expect(isProUnlocked(runtime)).toBe(true);
  });
});

describe('restorePro', () => {
  it('reports an account without the purchase', async () => {
    expect(await restorePro(await startRuntimeWithoutEngine())).toBe('notOwned');
  });

  it('reports an unreachable store rather than a missing purchase', async () => {
    const runtime = await startRuntimeWithoutEngine();
    runtime.services.billing.isOnline = () => false;

    await expect(restorePro(runtime)).rejects.toMatchObject({ code: 'storeUnreachable' });
  });
});
