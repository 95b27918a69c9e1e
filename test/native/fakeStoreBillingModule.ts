/** The part of modules/store-billing that a launch uses, for an account without a purchase. */
export const fakeStoreBillingModule = {
  getOwnership: async () => ({ status: 'notOwned' }),
};
