import { fireEvent, screen } from 'expo-router/testing-library';

import { createTextPdf } from './fixtures/createTextPdf';
import { renderApp } from './renderApp';
import { importTestFile, type TestRuntime } from './testRuntime';

/** Opens a one-page document in Annotate or Sign, and gives the canvas a size. */
export async function renderCanvasEditor(runtime: TestRuntime, editorName: 'annotate' | 'sign') {
  const document = await importTestFile(runtime, await createTextPdf(['Lease']));
  await renderApp(runtime.services, `/documents/${document.id}/${editorName}`);
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByTestId('canvas-stage'), 'layout', { nativeEvent: { layout } });
  await screen.findByRole('img', { name: 'Page 1', busy: false });
}
