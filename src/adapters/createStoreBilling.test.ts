import { createStoreBilling } from './createStoreBilling';

const mockStore = {
  getOwnership: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockStore }));

beforeEach(() => {
  mockStore.getOwnership.mockResolvedValue({ status: 'notOwned' });
  mockStore.syncPurchases.mockImplementation(async () => {
    mockStore.getOwnership.mockResolvedValue({ status: 'owned', transactionId: '7' });
  });
});

it.each([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_UNREACHABLE', 'storeUnreachable'],
  ['ERR_UNEXPECTED', 'storeFailed'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  mockStore.purchaseProduct.mockRejectedValue(Object.assign(new Error('x'), { code: nativeCode }));

  await expect(createStoreBilling().buy()).rejects.toMatchObject({ code });
});

it('syncs with the store before it answers a restore', async () => {
  expect(await createStoreBilling().restore()).toEqual({ status: 'owned', transactionId: '7' });
});

it('checks ownership without the sync that prompts for a sign-in', async () => {
  expect(await createStoreBilling().isOwned()).toEqual({ status: 'notOwned' });
});
