import { createCanvas } from '@napi-rs/canvas';
import { isEqual } from 'es-toolkit';

import { addQuestion } from '../../src/use-cases/ai/chat';
import { createFolder, moveDocuments } from '../../src/use-cases/folders';
import { importFont } from '../../src/use-cases/fonts';
import { addScanPagesFromPhotos } from '../../src/use-cases/scanning/addScanPage';
import { saveScan } from '../../src/use-cases/scanning/saveScan';
import { protectTool } from '../../src/use-cases/tools/protectTool';
import { createBackupFile, restoreBackupFile } from '../backups';
import { createRawPdf, MINIMAL_OBJECTS } from '../fixtures/createRawPdf';
import { createProtectedPdf } from '../fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../testRuntime';
import { describeStorage } from './support/describeStorage';
import { injectError, injectFullDisk, injectProcessDeath } from './support/faults';
import { interruptEachCall } from './support/interruptEachCall';
import {
  createTestLibrary,
  deleteDocument,
  deleteFirstPage,
  revertLastSave,
  runBackgroundOcr,
  runTool,
  sanitizeDocument,
  splitIntoPages,
} from './support/testLibrary';

const OLD_FILE = 'old, pageCount 3';
const NEW_PAGE = 'new, pageCount 1';

let initialDevice;
let backupFile;
let protectedFile;

function importPdf(runtime) {
  return importTestFile(runtime, createRawPdf(MINIMAL_OBJECTS));
}

function addPhotoToScan(runtime) {
  const bytes = createCanvas(6, 8).toBuffer('image/jpeg');
  const photo = runtime.services.photoPicker.copyToCache({ name: 'photo.jpg', bytes });
  return addScanPagesFromPhotos(runtime, [photo], { idFormat: null });
}

function saveScanDraft(runtime) {
  return saveScan(runtime, { title: 'Scan', folderId: null, pageSize: 'a4' });
}

/** Runs Protect with a prepared engine output, because deriving AES-256 keys is slow by design. */
function protectWithPreparedFile(runtime) {
  const bytes = Buffer.from(protectedFile.bytes);
  async function execute(job) {
    const uri = `${job.tempDirectoryUri}protected.pdf`;
    await runtime.services.fileStore.appendBase64(uri, bytes.toString('base64'));
    const pdfSummary = { pageCount: 3, encrypted: true, hasDigitalSignature: false };
    const outputFiles = [{ uri, sizeBytes: bytes.length, pdfSummary }];
    return protectTool.execute({ ...job, runOperation: async () => ({ outputFiles }) });
  }
  return runTool(runtime, { ...protectTool, execute }, { protection: {}, replacesOriginal: true });
}

function restoreTwoDocuments(runtime) {
  return restoreBackupFile(runtime, backupFile);
}

async function importSerifFont(runtime) {
  const { assetStore, filePicker, fileStore } = runtime.services;
  const bytes = fileStore.readBytes(await assetStore.getAssetUri('serifFont'));
  await importFont(runtime, filePicker.copyToCache({ name: 'Serif.ttf', bytes }));
}

async function createBackupOfTwoDocuments() {
  const runtime = await startTestRuntime();
  const documentIds = [(await importPdf(runtime)).id, (await importPdf(runtime)).id];
  const folder = await createFolder(runtime.storage, runtime.services.createId(), 'Work');
  await moveDocuments(runtime.storage, documentIds, folder.id);
  await addQuestion(runtime, documentIds[0], { providerId: 'provider', text: 'Who is greeted?' });
  return createBackupFile(runtime);
}

beforeAll(async () => {
  protectedFile = await createProtectedPdf(['1', '2', '3']);
  backupFile = await createBackupOfTwoDocuments();
  const { device, runtime } = await createTestLibrary();
  await addPhotoToScan(runtime);
  initialDevice = device;
});

describe.each([
  ['an error', injectError],
  ['a full disk', injectFullDisk],
  ['process death', injectProcessDeath],
])('after %s at any storage call and a relaunch', (_faultName, injectFault) => {
  it.each([
    ['an import', importPdf, [OLD_FILE, NEW_PAGE]],
    ['an edit', deleteFirstPage, ['new, pageCount 2']],
    ['OCR', runBackgroundOcr, ['new, pageCount 3']],
    ['Protect', protectWithPreparedFile, ['new, pageCount 3, encrypted']],
    ['Sanitize', sanitizeDocument, ['new, pageCount 3']],
    ['a revert', revertLastSave, ['old, pageCount 4']],
    ['a new scan page', addPhotoToScan, [OLD_FILE]],
    ['a saved scan', saveScanDraft, [OLD_FILE, NEW_PAGE]],
    ['a job with many outputs', splitIntoPages, [OLD_FILE, NEW_PAGE, NEW_PAGE, NEW_PAGE]],
    ['a deletion', deleteDocument, []],
    ['a restore', restoreTwoDocuments, [OLD_FILE, NEW_PAGE, NEW_PAGE]],
    ['a font import', importSerifFont, [OLD_FILE]],
  ])('%s is applied in full or not at all', async (_actionName, runAction, expectedFiles) => {
    const oldState = await describeStorage(initialDevice, initialDevice);
    const faultlessDevice = initialDevice.cloneStorage();
    await runAction(await faultlessDevice.launchApp());
    const newState = await describeStorage(faultlessDevice, initialDevice);
    expect(oldState).toMatchObject({ currentFiles: [OLD_FILE], leftovers: [] });
    expect(newState).toMatchObject({ currentFiles: expectedFiles, leftovers: [] });

    const runs = interruptEachCall(initialDevice, runAction, injectFault);

    for await (const { call, device, error } of runs) {
      const state = await describeStorage(device, initialDevice);
      const isUnapplied = error && isEqual(state, oldState);
      expect({ call, ...state }).toEqual({ call, ...(isUnapplied ? oldState : newState) });
    }
  });

  it('a scan that was not saved can be saved again', async () => {
    const runs = interruptEachCall(initialDevice, saveScanDraft, injectFault);

    for await (const { device, error } of runs) {
      const runtime = await device.cloneStorage().launchApp();
      if (error) {
        await saveScanDraft(runtime);
      }
      expect(runtime.storage.documents.listDocuments()).toMatchObject([
        { title: 'Lease' },
        { title: 'Scan', pageCount: 1 },
      ]);
    }
  });
});
