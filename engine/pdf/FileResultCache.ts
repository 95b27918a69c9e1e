import type { InputFile } from '../runtime/OperationContext';
import { readPdfBytes } from './fileChecks';

/** Keeps the last result computed from each PDF, for as long as the thread caches its bytes. */
export class FileResultCache<Result> {
  private readonly entries = new WeakMap<Uint8Array, { key: string; result: Result }>();

  /** `variant` stands for every option that the result depends on. */
  async getOrCompute(
    file: InputFile,
    variant: string | number,
    computeResult: () => Promise<Result>,
  ): Promise<Result> {
    const bytes = await readPdfBytes(file);
    const key = JSON.stringify([file.name, file.password, variant]);
    let entry = this.entries.get(bytes);
    if (entry?.key !== key) {
      this.entries.delete(bytes);
      entry = { key, result: await computeResult() };
      this.entries.set(bytes, entry);
    }
    return entry.result;
  }
}
