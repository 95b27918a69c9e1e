import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { grantPro, importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { unlockDocument } from '../passwords/unlockDocument';
import { protectTool } from './protectTool';
import { runToolJob } from './runToolJob';

async function protectFile(file, options) {
  const runtime = await startTestRuntime();
  await grantPro(runtime);
  const { id, encrypted } = await importTestFile(runtime, file);
  if (encrypted) {
    await unlockDocument(runtime, id, 'user');
  }
  const defaults = {
    protection: { userPassword: 'abcd' },
    replacesOriginal: true,
    copySuffix: 'copy',
  };
  const { documents } = await runToolJob(runtime, protectTool, {
    inputIds: [id],
    options: { ...defaults, ...options },
  });
  return { runtime, document: documents[0] };
}

it('leaves no unprotected revision of a replaced document', async () => {
  const { runtime, document } = await protectFile(await createTextPdf(['Secret']), {});

  const directoryUri = `${runtime.storage.files.documentsDirectoryUri}${document.id}/`;
  expect(await runtime.services.fileStore.listDirectory(directoryUri)).toEqual([
    `${document.revisionId}.pdf`,
  ]);
});

it('leaves the original as it is when a copy is requested', async () => {
  const { runtime } = await protectFile(await createTextPdf(['Secret']), {
    replacesOriginal: false,
  });

  expect(runtime.storage.documents.listDocuments()).toMatchObject([
    { title: 'document', encrypted: false },
    { title: 'document (copy)', encrypted: true },
  ]);
});

it('locks a document whose password has changed', async () => {
  const { runtime, document } = await protectFile(await createProtectedPdf(['Secret']), {});

  expect(runtime.passwords.isLocked(document)).toBe(true);
});

it('removes protection', async () => {
  const { document } = await protectFile(await createProtectedPdf(['Secret']), {
    protection: null,
  });

  expect(document.encrypted).toBe(false);
});
