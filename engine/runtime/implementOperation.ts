import * as z from 'zod';

import { AppError } from '../../src/core/AppError';
import type { Operation } from '../../src/core/engine/defineOperation';
import type { OperationFunction, OperationHandler } from './OperationContext';

/** Pairs an operation with its function, which receives validated options with their defaults. */
export function implementOperation<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
  operation: Operation<OptionsSchema, ResultSchema>,
  runOperation: OperationFunction<OptionsSchema, ResultSchema>,
): OperationHandler {
  return {
    operation,
    async run(options, context) {
      const parsedOptions = operation.optionsSchema.safeParse(options);
      if (!parsedOptions.success) {
        const reason = z.prettifyError(parsedOptions.error);
        throw new AppError('invalidOptions', `options of ${operation.name}: ${reason}`);
      }
      return runOperation(parsedOptions.data, context);
    },
  };
}
