import { attempt } from 'es-toolkit';
import * as z from 'zod';

import { AppError } from '../AppError';
import { documentSchema, MAX_TAG_LENGTH, toTitle } from '../entities/Document';
import { folderSchema } from '../entities/Folder';
import { fontAssetSchema } from '../entities/FontAsset';
import { profileSchema } from '../entities/Profile';
import { signatureSchema } from '../entities/Signature';
import { toSingleLine } from '../text/toSingleLine';

export const MANIFEST_ENTRY_PATH = 'ownleaf-backup.json';
export const BACKUP_FORMAT_VERSION = 1;

// An id becomes part of a file path, so no other string is accepted.
const idField = { id: z.guid() };
const entryPathField = { entryPath: z.string() };
const excerptSchema = z.object({ pageIndex: z.int().nonnegative(), text: z.string() });

const chatSchema = z.object({
  providerId: z.string(),
  messages: z.array(
    z.object({
      role: z.enum(['user', 'assistant']),
      text: z.string(),
      pages: z.array(z.int().positive()),
      at: z.iso.datetime(),
      isCutOff: z.boolean(),
      sentContent: z
        .object({
          host: z.string(),
          excerpts: z.array(excerptSchema),
          earlierMessageCount: z.int().nonnegative(),
          languageSample: excerptSchema.optional(),
        })
        .nullable(),
    }),
  ),
});

export const backupDocumentSchema = documentSchema
  .omit({
    filePath: true,
    isPurgePending: true,
    originalRevision: true,
    previousRevision: true,
    revisionId: true,
  })
  .extend({
    ...idField,
    ...entryPathField,
    title: z.string().transform(toTitle),
    tags: z.array(z.string().transform((tag) => toSingleLine(tag, MAX_TAG_LENGTH))),
    chat: chatSchema.nullable(),
  });

export const backupFontSchema = fontAssetSchema
  .omit({ filePath: true })
  .extend({ ...idField, ...entryPathField });

const backupManifestSchema = z
  .object({
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    createdAt: z.iso.datetime(),
    documents: z.array(backupDocumentSchema),
    folders: z.array(folderSchema.extend(idField)),
    fonts: z.array(backupFontSchema),
    profile: profileSchema,
    signatures: z.array(signatureSchema.extend(idField)),
  })
  .refine(
    ({ documents, folders, fonts, signatures }) =>
      areUnique([...documents, ...folders, ...fonts, ...signatures].map(({ id }) => id)) &&
      areUnique([...documents, ...fonts].map(({ entryPath }) => entryPath)),
    'an id or entryPath is repeated',
  );

export type BackupManifest = z.infer<typeof backupManifestSchema>;
export type BackupDocument = z.infer<typeof backupDocumentSchema>;
export type BackupFont = z.infer<typeof backupFontSchema>;

/** Throws `newerBackupVersion` or `damagedBackup`. */
export function parseBackupManifest(text: string): BackupManifest {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const formatVersion = z.object({ formatVersion: z.int() }).safeParse(json).data?.formatVersion;
  if (formatVersion !== undefined && formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion ${formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`;
    throw new AppError('newerBackupVersion', message);
  }
  const manifest = backupManifestSchema.safeParse(json);
  if (!manifest.success) {
    const [{ path, message }] = manifest.error.issues;
    throw new AppError('damagedBackup', `manifest.${path.join('.')}: ${message}`);
  }
  return manifest.data;
}

function areUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}
