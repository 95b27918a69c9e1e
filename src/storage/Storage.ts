import * as z from 'zod';

import { aiProviderSchema, type AIProvider } from '../core/entities/AIProvider';
import { documentSchema } from '../core/entities/Document';
import { entitlementSchema, type Entitlement } from '../core/entities/Entitlement';
import { folderSchema, type Folder } from '../core/entities/Folder';
import { fontAssetSchema, type FontAsset } from '../core/entities/FontAsset';
import { profileSchema, type Profile } from '../core/entities/Profile';
import { settingsSchema, type Settings } from '../core/entities/Settings';
import { signatureSchema, type Signature } from '../core/entities/Signature';
import type { Services } from '../core/ports/Services';
import { passwordAttemptsSchema, type PasswordAttempts } from '../core/protection/passwordLockout';
import { AiResultRepository } from './AiResultRepository';
import { AppFiles } from './AppFiles';
import { ChatRepository } from './ChatRepository';
import { Databases } from './database/Databases';
import { DocumentEraser } from './DocumentEraser';
import { DocumentRecovery } from './DocumentRecovery';
import { DocumentRepository } from './DocumentRepository';
import { DraftStore } from './DraftStore';
import { checkFormatVersion } from './formatVersion';
import { PageTextRepository } from './PageTextRepository';
import { RecordStore } from './RecordStore';
import { ScanDraftStore } from './ScanDraftStore';
import { ToolJobRepository } from './ToolJobRepository';
import { ValueStore } from './ValueStore';

export interface Storage {
  // Documents and what derives from them
  databases: Databases;
  documents: DocumentRepository;
  drafts: DraftStore;
  files: AppFiles;
  pageTexts: PageTextRepository;
  recovery: DocumentRecovery;
  scanDraft: ScanDraftStore;
  toolJobs: ToolJobRepository;

  // AI
  aiProviders: RecordStore<AIProvider>;
  aiResults: AiResultRepository;
  chats: ChatRepository;

  // Other records
  entitlement: ValueStore<Entitlement | null>;
  folders: RecordStore<Folder>;
  fonts: RecordStore<FontAsset>;
  passwordAttempts: RecordStore<PasswordAttempts>;
  profile: ValueStore<Profile>;
  settings: ValueStore<Settings>;
  signatures: RecordStore<Signature>;
}

export async function openStorage(services: Services): Promise<Storage> {
  const { fileStore, keyValueStore: keyValues } = services;
  await checkFormatVersion(keyValues);

  const files = new AppFiles(fileStore, services.createId);
  const [databases, documentStore, deletionStore] = await Promise.all([
    Databases.open(services.sqlExecutors),
    RecordStore.open(keyValues, 'document', documentSchema),
    RecordStore.open(keyValues, 'deletion', z.object({ id: z.string() })),
  ]);
  const eraser = new DocumentEraser({ fileStore, files, databases, documentStore, deletionStore });
  const documents = new DocumentRepository({
    services,
    store: documentStore,
    files,
    databases,
    eraser,
  });

  return {
    databases,
    documents,
    drafts: new DraftStore(fileStore, files, documents),
    files,
    pageTexts: new PageTextRepository(databases, documents),
    recovery: new DocumentRecovery({ fileStore, files, documentStore, documents, eraser }),
    scanDraft: await ScanDraftStore.open(services, files),
    toolJobs: new ToolJobRepository(databases.persistent),

    aiProviders: await RecordStore.open(keyValues, 'aiProvider', aiProviderSchema),
    aiResults: new AiResultRepository(databases, documents),
    chats: new ChatRepository(databases, documents),

    entitlement: await ValueStore.open(
      keyValues,
      'entitlement',
      entitlementSchema.nullable(),
      null,
    ),
    folders: await RecordStore.open(keyValues, 'folder', folderSchema),
    fonts: await RecordStore.open(keyValues, 'font', fontAssetSchema),
    passwordAttempts: await RecordStore.open(keyValues, 'passwordAttempts', passwordAttemptsSchema),
    profile: await ValueStore.open(keyValues, 'profile', profileSchema, { fields: {} }),
    settings: await ValueStore.open(
      keyValues,
      'settings',
      settingsSchema,
      settingsSchema.parse({}),
    ),
    signatures: await RecordStore.open(keyValues, 'signature', signatureSchema),
  };
}
