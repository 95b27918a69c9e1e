import { buyPro } from '../src/use-cases/entitlement';
import type { TestFile } from './engine/EngineHarness';
import { renderApp } from './renderApp';
import { importTestFile, startTestRuntime } from './testRuntime';

/** Renders the app at a Pro tool, unlocked, with `files` as its source. */
export async function renderProTool(pathname: string, files: TestFile[]): Promise<void> {
  const runtime = await startTestRuntime();
  await buyPro(runtime);
  const documentIds: string[] = [];
  for (const file of files) {
    documentIds.push((await importTestFile(runtime, file)).id);
  }
  await renderApp(runtime.services, `${pathname}?documentIds=${documentIds.join()}`);
}
