import * as z from 'zod';

export const entitlementSchema = z.object({
  proUnlocked: z.boolean(),
  productId: z.string(),
  transactionId: z.string(),
  verifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
