import { PDFDocument } from '@cantoo/pdf-lib';

import { answerPasswordPrompts } from '../../../test/answerPasswordPrompts';
import { createPlacement, createStroke } from '../../../test/fixtures/annotations';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import {
  grantPro,
  importTestFile,
  readDocumentFile,
  startRuntimeWithoutEngine,
  startTestRuntime,
  type TestRuntime,
} from '../../../test/testRuntime';
import type { Annotation } from '../../core/entities/Annotation';
import type { Document } from '../../core/entities/Document';
import type { FlattenScope } from '../../core/operations/flattenDocument';
import { unlockDocument } from '../passwords/unlockDocument';
import { createAnnotationTool } from '../tools/createAnnotationTool';
import { protectTool } from '../tools/protectTool';
import { runToolJob } from '../tools/runToolJob';
import { shareDocuments } from './shareDocuments';

async function importAnnotated(runtime: TestRuntime, options: Annotation[], password?: string) {
  const file = await (password ? createProtectedPdf(['Lease']) : createTextPdf(['Lease']));
  const document = await importTestFile(runtime, file);
  if (password) {
    await unlockDocument(runtime, document.id, password);
  }
  await runToolJob(runtime, createAnnotationTool('sign', []), { inputIds: [document.id], options });
  return document;
}

async function receiveSharedBytes(runtime: TestRuntime, document: Document, scope?: FlattenScope) {
  const shareFile = jest.spyOn(runtime.services.fileSharer, 'shareFile');
  await shareDocuments(runtime, [document], scope);
  return runtime.services.fileStore.readBytes(shareFile.mock.calls[0][0]);
}

async function countAnnotations(bytes: Uint8Array, password?: string) {
  return (await PDFDocument.load(bytes, { password })).getPage(0).node.Annots()?.size() ?? 0;
}

it('shares a document without signatures byte for byte', async () => {
  const runtime = await startTestRuntime();
  const document = await importAnnotated(runtime, [createStroke()]);

  const bytes = await receiveSharedBytes(runtime, document);

  expect(bytes).toEqual(readDocumentFile(runtime, document.id).bytes);
});

it('flattens signatures in the shared copy only', async () => {
  const runtime = await startTestRuntime();
  const document = await importAnnotated(runtime, [createStroke(), createPlacement()]);

  const bytes = await receiveSharedBytes(runtime, document);

  expect(await countAnnotations(bytes)).toBe(1);
  expect(await countAnnotations(readDocumentFile(runtime, document.id).bytes)).toBe(2);
});

it('flattens everything on request', async () => {
  const runtime = await startTestRuntime();
  const document = await importAnnotated(runtime, [createStroke(), createPlacement()]);

  expect(await countAnnotations(await receiveSharedBytes(runtime, document, 'all'))).toBe(0);
});

it('keeps the password on a flattened copy', async () => {
  const runtime = await startTestRuntime();
  const document = await importAnnotated(runtime, [createPlacement()], 'user');

  const bytes = await receiveSharedBytes(runtime, document);

  await expect(countAnnotations(bytes)).rejects.toThrow('encrypted');
  expect(await countAnnotations(bytes, 'user')).toBe(0);
});

describe('a locked document', () => {
  it('is flattened once its password is given', async () => {
    const runtime = await startTestRuntime();
    const document = await importAnnotated(runtime, [createPlacement()], 'user');
    runtime.passwords.deletePassword(document.id);
    answerPasswordPrompts(runtime, 'user');

    const bytes = await receiveSharedBytes(runtime, document);

    expect(await countAnnotations(bytes, 'user')).toBe(0);
  });

  it('is not shared when its password is declined', async () => {
    const runtime = await startTestRuntime();
    const document = await importAnnotated(runtime, [createPlacement()], 'user');
    runtime.passwords.deletePassword(document.id);
    answerPasswordPrompts(runtime, null);

    const sharing = shareDocuments(runtime, [document]);

    await expect(sharing).rejects.toMatchObject({ code: 'passwordRequired' });
  });

  it('is flattened without a prompt after Protect has set its password', async () => {
    const runtime = await startTestRuntime();
    await grantPro(runtime);
    const document = await importAnnotated(runtime, [createPlacement()]);
    const options = { protection: { userPassword: 'abcd' }, replacesOriginal: true };
    await runToolJob(runtime, protectTool, { inputIds: [document.id], options });

    const bytes = await receiveSharedBytes(runtime, document);

    expect(await countAnnotations(bytes, 'abcd')).toBe(0);
  });

  it('is shared without a prompt while it is as it was imported', async () => {
    const runtime = await startTestRuntime();
    const document = await importTestFile(runtime, await createProtectedPdf(['Statement']));

    const bytes = await receiveSharedBytes(runtime, document);

    expect(bytes).toEqual(readDocumentFile(runtime, document.id).bytes);
  });
});

it('does not share a signed document when flattening fails', async () => {
  const runtime = await startTestRuntime();
  const document = await importAnnotated(runtime, [createPlacement()]);
  runtime.services.fileStore.appendBase64 = () => Promise.reject(new Error('ENOSPC'));

  await expect(shareDocuments(runtime, [document])).rejects.toMatchObject({ code: 'diskFull' });
});

it('shares the stored file when the engine cannot start', async () => {
  const firstRuntime = await startTestRuntime();
  const document = await importAnnotated(firstRuntime, [createPlacement()]);
  const runtime = await startRuntimeWithoutEngine(firstRuntime.services);
  const { connection } = runtime.engine;
  connection.hostMount.subscribe(() => {
    if (connection.hostMount.getValue()) {
      queueMicrotask(() => connection.disconnect());
    }
  });

  const bytes = await receiveSharedBytes(runtime, document);

  expect(bytes).toEqual(readDocumentFile(runtime, document.id).bytes);
});
