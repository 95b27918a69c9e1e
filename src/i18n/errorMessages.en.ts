import type { ErrorCode } from '../core/errorCodes';

export const englishErrorMessages: Record<ErrorCode, string> = {
  // General
  cancelled: 'Cancelled.',
  invalidOptions: 'Some options are not valid. Check them and try again.',
  unexpected: 'That did not work. Your documents are unchanged. Please try again.',

  // AI
  consentRequired: 'Sending stopped because this provider no longer has your permission.',
  contextOverflow:
    'This is too much text for the model. Shorten your question, or use a model with a larger context.',
  noConnection: 'No connection',
  noReadableText: 'No readable text; run OCR first',
  providerDataPolicy:
    'Error {{status}}: this model is only offered by hosts that may train on your text. Choose another, or turn on “Allow training on my text” for this provider.',
  providerIncompatible: 'The server answered, but not as an AI provider does. Check the base URL.',
  providerMissing: 'Connect an AI provider',
  providerRedirected:
    'The server pointed to another address, and nothing was sent there. Check the base URL.',
  providerRefused: 'The provider answered with error {{status}}. {{reason}}',
  providerTimeout: 'The provider did not answer within {{seconds}} s.',
  replyBlocked: 'The model declined to answer, or the provider’s filter blocked its reply.',
  replyCutOff: 'The model’s reply was cut off. Try again, or use another model.',
  replyEmpty: 'The model sent an empty reply. Try again, or use another model.',
  replyInterrupted: 'The provider failed in the middle of its reply.',
  replyNotJson: 'The model did not answer in the expected form. Nothing was changed.',
  replyTooLong: 'The model repeats the text instead of shortening it. Use another model.',
  serverUnreachable: 'Server at {{baseUrl}} not reachable',

  // Files and storage
  diskFull: 'Your phone is out of storage. Free up some space and try again.',
  documentNotFound: 'This document is no longer in your Library.',
  emptyFile: '“{{fileName}}” is empty. Download or save it again.',
  fileTooLarge: '“{{fileName}}” is larger than the limit of {{limit}} MB.',
  fileUnreadable: '“{{fileName}}” could not be read. It may have been moved or deleted.',
  filesDenied: 'Ownleaf needs access to the files that you choose. Allow it in Settings.',
  invalidFont: '“{{fileName}}” is not a usable font. Choose an undamaged .ttf or .otf file.',
  newerFormatVersion:
    'Your Library was saved by a newer version of Ownleaf. Update the app to open it. Nothing has been changed.',
  revisionConflict: 'The document changed in the meantime. Please try again.',

  // Backup
  damagedBackup:
    'This backup is damaged or incomplete, so nothing was restored. Copy it to your phone again, or choose another backup.',
  newerBackupVersion:
    'This backup comes from a newer version of Ownleaf. Update the app to restore it.',
  notBackup:
    '“{{fileName}}” is not an Ownleaf backup. Choose the ZIP file just as Ownleaf made it.',

  // Engine
  engineCrashed: 'The work was interrupted, possibly for lack of memory. Please try again.',
  engineOutdated:
    'The PDF tools need a newer system component. Update “Android System WebView” in Google Play, or update iOS, then reopen Ownleaf.',
  engineStartFailed:
    'The PDF tools did not start because your phone’s web component (WebView) is not responding. Try again, or restart your phone.',
  engineWithoutWebAssembly:
    'The PDF tools cannot run in Lockdown Mode. Exclude Ownleaf under Settings › Privacy & Security › Lockdown Mode › Configure Web Browsing, then reopen it.',
  outOfMemory: 'Your phone ran out of memory. Close other apps or try a smaller file.',

  // PDF
  damagedAttachment: 'This attachment is damaged and cannot be read.',
  damagedImage: 'This image is damaged and cannot be read.',
  damagedPage: 'Page {{pageNumber}} is damaged and cannot be shown.',
  damagedPdf: '“{{fileName}}” is too damaged to open.',
  embeddedImageTooLarge: 'This image has more than the limit of {{limit}} megapixels.',
  notPdf: '“{{fileName}}” is not a PDF.',
  pageOutOfRange: 'There is no page {{pageNumber}}. The last page is {{pageCount}}.',
  streamTooLarge: 'A part of this file unpacks to more than the limit of {{limit}} MB.',
  tooManyOutputPages: 'The result would have more than the limit of {{limit, number}} pages.',
  tooManyPages: '“{{fileName}}” has more than the limit of {{limit, number}} pages.',
  truncatedPdf: '“{{fileName}}” is incomplete: its end is missing. Download it again.',

  // Images
  captureFailed: 'The camera couldn’t take the picture. Try again.',
  imageTooLarge: '“{{fileName}}” has more than {{limit}} megapixels.',
  ocrFailed: 'The text of page {{pageNumber}} couldn’t be recognized. The PDF is still usable.',
  photosDenied: 'Ownleaf needs access to the photos that you choose. Allow it in Settings.',
  unreadableImage: '“{{fileName}}” is damaged, or is not a JPEG, PNG, HEIC or WebP picture.',
  // Office
  damagedOfficeFile: '“{{fileName}}” is damaged or incomplete. Download or save it again.',
  emptyOfficeFile: '“{{fileName}}” has nothing to print: its sheets or slides are empty or hidden.',
  encryptedOfficeFile:
    '“{{fileName}}” is protected with a password. Open it in Word, Excel or PowerPoint, remove the password under File › Info › Protect, and save a copy.',
  notOfficeFile: '“{{fileName}}” is not a Word, Excel or PowerPoint file.',
  officeContentTooLarge: '“{{fileName}}” unpacks to more than the limit of {{limit}} MB.',
  unsupportedOfficeFormat:
    '“{{fileName}}” is in the {{format}} format, which Ownleaf cannot convert. Open it in the app that made it, choose Save As, and pick {{supportedFormat}}.',

  // Protection
  ownerPasswordRequired: 'The author of “{{fileName}}” allows this only with the owner password.',
  passwordLockout: 'Too many tries. Wait {{seconds}} s.',
  passwordRequired: '“{{fileName}}” needs its password.',
  unsupportedEncryption:
    '“{{fileName}}” is locked with a certificate or a rights service that Ownleaf cannot open.',
  wrongPassword: 'Wrong password. Try again.',

  // Purchase
  storeFailed: 'The store could not complete this. Check your store account and try again.',
  storeUnreachable: 'The store cannot be reached. Check your connection and try again.',

  // Tools
  cropAreaTooSmall: 'These margins leave nothing of page {{pageNumber}}. Make them smaller.',
  invalidPageRange: '“{{range}}” is not a page range. Type it like 1-3, 7.',
  jobInputTooLarge: 'This tool works on up to {{limit}} MB at a time.',
  jobInterrupted: 'The app was closed before the work finished. Nothing was changed.',
  noTableFound: 'No table was found. Export every line as a row instead.',
  noTextToExport: 'These pages have no text. Recognize their text first, or export them as images.',
  proRequired: 'This tool is part of Ownleaf Pro.',
  tooFewInputs: 'Choose at least {{limit}} documents.',
  tooManyInputs: 'Choose at most {{limit}} documents.',
};
