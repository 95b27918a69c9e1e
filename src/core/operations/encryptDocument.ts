import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { newPasswordSchema, permissionsSchema } from '../protection/protection';

/** Protects one PDF with AES-256, and checks that the output opens with each password. */
export const encryptDocument = defineOperation({
  name: 'encryptDocument',
  thread: 'job',
  optionsSchema: z.object({
    userPassword: newPasswordSchema,
    /** When it is empty, the user password is the owner password too. */
    ownerPassword: z.literal('').or(newPasswordSchema).default(''),
    permissions: permissionsSchema.prefault({}),
  }),
  resultSchema: z.object({}),
});
