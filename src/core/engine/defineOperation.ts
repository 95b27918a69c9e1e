import type { z } from 'zod';

import type { EngineThread } from './protocol';

/** The contract of one engine operation, shared by the app that calls it and the engine. */
export interface Operation<
  OptionsSchema extends z.ZodType = z.ZodType,
  ResultSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  thread: EngineThread;
  optionsSchema: OptionsSchema;
  resultSchema: ResultSchema;
}

export function defineOperation<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
  operation: Operation<OptionsSchema, ResultSchema>,
): Operation<OptionsSchema, ResultSchema> {
  return operation;
}
