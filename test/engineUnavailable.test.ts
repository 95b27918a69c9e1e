import { serializeMessage } from '../src/core/engine/messageFraming';
import { printDocument } from '../src/use-cases/sharing/printDocument';
import { shareDocuments } from '../src/use-cases/sharing/shareDocuments';
import { mergeTool } from '../src/use-cases/tools/mergeTool';
import { runToolJob } from '../src/use-cases/tools/runToolJob';
import { createTextPdf } from './fixtures/createTextPdf';
import { importTestFile, startRuntimeWithoutEngine } from './testRuntime';

const reportMissingFeature = (missingFeature) => (mount) =>
  mount.onMessage(serializeMessage({ type: 'unsupported', missingFeature }));

describe.each([
  ['in Lockdown Mode', 'engineWithoutWebAssembly', reportMissingFeature('WebAssembly')],
  ['in an old WebView', 'engineOutdated', reportMissingFeature('OffscreenCanvas')],
  ['when the WebView fails to load', 'engineStartFailed', (mount) => mount.onTerminate()],
])('%s', (_condition, code, failHandshake) => {
  async function startWithDocument() {
    const runtime = await startRuntimeWithoutEngine();
    const { hostMount } = runtime.engine.connection;
    hostMount.subscribe(() => {
      const mount = hostMount.getValue();
      if (mount) {
        setImmediate(() => failHandshake(mount));
      }
    });
    const file = await createTextPdf(['One']);
    return { runtime, file, document: await importTestFile(runtime, file) };
  }

  it('shares a document', async () => {
    const { runtime, file, document } = await startWithDocument();

    await shareDocuments(runtime, [document]);

    expect(Buffer.compare(runtime.services.fileSharer.sharedFiles[0].bytes, file.bytes)).toBe(0);
  });

  it('prints a document', async () => {
    const { runtime, file, document } = await startWithDocument();

    await printDocument(runtime, document);

    expect(Buffer.compare(runtime.services.printer.printedPdfs[0], file.bytes)).toBe(0);
  });

  it('names the cause when a tool runs', async () => {
    const { runtime, document } = await startWithDocument();

    const job = runToolJob(runtime, mergeTool, {
      inputIds: [document.id, document.id],
      options: { title: 'Merged' },
    });

    await expect(job).rejects.toMatchObject({ code });
  });
});
