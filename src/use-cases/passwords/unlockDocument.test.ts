import { noop } from 'es-toolkit';

import { createProtectedPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { unlockDocument } from './unlockDocument';

async function importProtectedPdf() {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createProtectedPdf(['One', 'Two']));
  return { runtime, id };
}

it('counts the pages on the first unlock', async () => {
  const { runtime, id } = await importProtectedPdf();

  await unlockDocument(runtime, id, 'user');

  expect(runtime.storage.documents.getDocument(id).pageCount).toBe(2);
});

it('accepts a password that was pasted with a space', async () => {
  const { runtime, id } = await importProtectedPdf();

  await unlockDocument(runtime, id, 'user ');

  expect(runtime.passwords.getPassword(id)).toBe('user');
});

it('rejects a wrong password', async () => {
  const { runtime, id } = await importProtectedPdf();

  await expect(unlockDocument(runtime, id, 'guess')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('rejects the user password where the owner password is required', async () => {
  const { runtime, id } = await importProtectedPdf();

  await expect(unlockDocument(runtime, id, 'user', 'owner')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('keeps the lockout after five failures over a relaunch', async () => {
  const { runtime, id } = await importProtectedPdf();
  for (const guess of ['1', '2', '3', '4', '5']) {
    await unlockDocument(runtime, id, guess).catch(noop);
  }

  const unlocking = unlockDocument(await startTestRuntime(runtime.services), id, 'user');

  await expect(unlocking).rejects.toMatchObject({ code: 'passwordLockout' });
});

it('locks the document again at the next launch', async () => {
  const { runtime, id } = await importProtectedPdf();
  await unlockDocument(runtime, id, 'user');

  const { passwords, storage } = await startTestRuntime(runtime.services);

  expect(passwords.isLocked(storage.documents.getDocument(id))).toBe(true);
});
