import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { shareResultAsText } from '../ai/saveResult';
import { deleteFiles } from '../deleteFiles';
import { exportTool } from '../tools/exportTool';
import { runToolJob } from '../tools/runToolJob';
import { shareFiles } from './shareFiles';
import { shareText } from './shareText';

async function importUnlocked(createPdf) {
  const runtime = await startTestRuntime();
  const { id, encrypted } = await importTestFile(runtime, await createPdf(['Diagnosis']));
  if (encrypted) {
    runtime.passwords.setPassword(id, 'user');
  }
  return { runtime, id };
}

function releaseSharedFiles({ services }) {
  services.fileSharer.shareFile = async (_uri, _mimeType, onRelease) => onRelease?.();
}

function listExportUris({ services }) {
  return services.fileStore.listUris().filter((uri) => uri.includes('/exports/'));
}

function shareSummary(runtime, documentId) {
  return shareResultAsText(runtime, documentId, { title: 'Summary', sections: [] });
}

async function shareExport(runtime, documentId) {
  const request = { inputIds: [documentId], options: { format: 'txt' } };
  const { exportedFiles } = await runToolJob(runtime, exportTool, request);
  await shareFiles(runtime, exportedFiles, 'Export');
  await deleteFiles(runtime, exportedFiles);
}

describe.each([
  ['summary', shareSummary],
  ['export', shareExport],
])('the shared %s', (_name, shareContent) => {
  it('of a protected document stays while the recipient may read it', async () => {
    const { runtime, id } = await importUnlocked(createProtectedPdf);

    await shareContent(runtime, id);

    expect(listExportUris(runtime)).toHaveLength(1);
  });

  it('of a protected document is deleted when the system releases it', async () => {
    const { runtime, id } = await importUnlocked(createProtectedPdf);
    releaseSharedFiles(runtime);

    await shareContent(runtime, id);

    expect(listExportUris(runtime)).toEqual([]);
  });

  it('of an unprotected document stays after that', async () => {
    const { runtime, id } = await importUnlocked(createTextPdf);
    releaseSharedFiles(runtime);

    await shareContent(runtime, id);

    expect(listExportUris(runtime)).toHaveLength(1);
  });
});

it('deletes the copy when the share sheet fails to open', async () => {
  const runtime = await startTestRuntime();
  runtime.services.fileSharer.shareFile = () => Promise.reject(new Error('no activity'));

  await expect(shareText(runtime, 'Report.txt', 'Text')).rejects.toThrow('no activity');

  expect(listExportUris(runtime)).toEqual([]);
});
