import type { Mutex } from 'async-mutex';

import type { Services } from '../core/ports/Services';
import type { EngineClient } from '../engine-client/EngineClient';
import type { Storage } from '../storage/Storage';
import type { DocumentIndexer } from './indexing/DocumentIndexer';
import type { OcrQueue } from './ocr/OcrQueue';
import type { PasswordVault } from './passwords/PasswordVault';

/** The long-lived objects of one launch. Every use case takes it as its first parameter. */
export interface Runtime {
  /** What AI providers have reported since the launch, in tokens. */
  contextLengthsByModel: Map<string, number | undefined>;
  engine: EngineClient;
  indexer: DocumentIndexer;
  /** Held from reading a job's inputs to committing its outputs, so that jobs never conflict. */
  jobQueue: Mutex;
  ocrQueue: OcrQueue;
  passwords: PasswordVault;
  services: Services;
  storage: Storage;
}

/** What it takes to run the engine on a Library document. */
export type DocumentRuntime = Pick<Runtime, 'engine' | 'passwords' | 'services' | 'storage'>;
