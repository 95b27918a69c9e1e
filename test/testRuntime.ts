import type { Document } from '../src/core/entities/Document';
import { importDocuments } from '../src/use-cases/documents/importDocuments';
import type { Runtime } from '../src/use-cases/Runtime';
import { startRuntime } from '../src/use-cases/startRuntime';
import { connectEngineInNode } from './engine/connectEngineInNode';
import type { TestFile } from './engine/EngineHarness';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

export interface TestRuntime extends Runtime {
  services: FakeServices;
}

/** Starts the app's use cases on fake services, without a host for the engine. */
export async function startRuntimeWithoutEngine(
  services = createFakeServices(),
): Promise<TestRuntime> {
  return Object.assign(await startRuntime(services), { services });
}

/** Starts the app's use cases on fake services and the real engine operations. */
export async function startTestRuntime(services = createFakeServices()): Promise<TestRuntime> {
  const runtime = await startRuntimeWithoutEngine(services);
  const { hostMount } = runtime.engine.connection;
  hostMount.subscribe(() => {
    const mount = hostMount.getValue();
    if (mount) {
      connectEngineInNode(mount);
    }
  });
  return runtime;
}

export async function importTestFile(runtime: TestRuntime, file: TestFile): Promise<Document> {
  const pickedFile = runtime.services.filePicker.copyToCache(file);
  const { documents, failures } = await importDocuments(runtime, [pickedFile]);
  if (failures.length > 0) {
    throw failures[0].error;
  }
  return documents[0];
}

/** Returns the file of a document's current revision. */
export function readDocumentFile(runtime: TestRuntime, documentId: string): TestFile {
  const document = runtime.storage.documents.getDocument(documentId);
  return {
    name: `${document.title}.pdf`,
    bytes: runtime.services.fileStore.readBytes(runtime.storage.files.getRevisionUri(document)),
    password: runtime.passwords.getPassword(documentId),
  };
}

export function grantPro({ storage }: TestRuntime): Promise<void> {
  return storage.entitlement.updateValue(() => ({
    proUnlocked: true,
    productId: 'ownleaf_pro_lifetime',
    transactionId: 'test-transaction',
    verifiedAt: new Date().toISOString(),
  }));
}
