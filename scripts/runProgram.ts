import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

const MAX_OUTPUT_BYTES = 1_000_000_000;

/** Runs a program to its end. Throws when it is not installed, but not on a non-zero status. */
export function runProgram(program: string, programArguments: string[]): SpawnSyncReturns<Buffer> {
  const result = spawnSync(program, programArguments, { maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) {
    throw new Error(`cannot run ${program}: ${result.error.message}`);
  }
  return result;
}
