import * as z from 'zod';

/** Every failure that a screen can explain. `src/i18n/errorMessages.ts` has the text of each. */
export const errorCodeSchema = z.enum([
  // General
  'cancelled',
  'invalidOptions',
  'unexpected',

  // AI
  'consentRequired',
  'contextOverflow',
  'noConnection',
  'noReadableText',
  'providerDataPolicy',
  'providerIncompatible',
  'providerMissing',
  'providerRedirected',
  'providerRefused',
  'providerTimeout',
  'replyBlocked',
  'replyCutOff',
  'replyEmpty',
  'replyInterrupted',
  'replyNotJson',
  'replyTooLong',
  'serverUnreachable',

  // Backup
  'damagedBackup',
  'newerBackupVersion',
  'notBackup',

  // Files and storage
  'diskFull',
  'documentNotFound',
  'emptyFile',
  'fileTooLarge',
  'fileUnreadable',
  'filesDenied',
  'invalidFont',
  'newerFormatVersion',
  'revisionConflict',

  // Engine
  'engineCrashed',
  'engineOutdated',
  'engineStartFailed',
  'engineWithoutWebAssembly',
  'outOfMemory',

  // PDF
  'damagedAttachment',
  'damagedImage',
  'damagedPage',
  'damagedPdf',
  'embeddedImageTooLarge',
  'notPdf',
  'pageOutOfRange',
  'streamTooLarge',
  'tooManyOutputPages',
  'tooManyPages',
  'truncatedPdf',

  // Images
  'captureFailed',
  'imageTooLarge',
  'ocrFailed',
  'photosDenied',
  'unreadableImage',

  // Office
  'damagedOfficeFile',
  'emptyOfficeFile',
  'encryptedOfficeFile',
  'notOfficeFile',
  'officeContentTooLarge',
  'unsupportedOfficeFormat',

  // Protection
  'ownerPasswordRequired',
  'passwordLockout',
  'passwordRequired',
  'unsupportedEncryption',
  'wrongPassword',

  // Purchase
  'storeFailed',
  'storeUnreachable',

  // Tools
  'cropAreaTooSmall',
  'invalidPageRange',
  'jobInputTooLarge',
  'jobInterrupted',
  'noTableFound',
  'noTextToExport',
  'proRequired',
  'tooFewInputs',
  'tooManyInputs',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;
