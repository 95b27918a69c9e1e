import { sumBy } from 'es-toolkit';

import type { EngineInputFile, RunMessage } from '../../src/core/engine/protocol';
import { CACHE_BUDGET_BYTES } from '../runtime/FileCache';
import { IdleTimer } from './IdleTimer';

const IDLE_TIMEOUT_MS = 120_000;

export interface RequestRunner {
  runRequest(request: RunMessage): Promise<void>;
  terminate(): void;
}

/**
 * Replaces a thread's Worker when it is idle, and when it moves on from large files. Nothing else
 * frees its open documents, its garbage and PDFium's heap, which never shrinks.
 */
export class RecyclingRunner implements RequestRunner {
  private readonly startRunner: () => RequestRunner;
  private readonly idleTimer = new IdleTimer(IDLE_TIMEOUT_MS, () => this.terminate());
  private runner: RequestRunner | undefined;
  private previousFiles: EngineInputFile[] = [];

  constructor(startRunner: () => RequestRunner) {
    this.startRunner = startRunner;
  }

  runRequest(request: RunMessage): Promise<void> {
    const uris = new Set(request.inputFiles.map(({ uri }) => uri));
    const obsoleteFiles = this.previousFiles.filter(({ uri }) => !uris.has(uri));
    if (sumBy(obsoleteFiles, ({ sizeBytes }) => sizeBytes) > CACHE_BUDGET_BYTES) {
      this.terminate();
    }
    this.previousFiles = request.inputFiles;
    this.runner ??= this.startRunner();
    return this.idleTimer.trackWork(this.runner.runRequest(request));
  }

  terminate(): void {
    this.idleTimer.reset();
    this.runner?.terminate();
    this.runner = undefined;
  }
}
