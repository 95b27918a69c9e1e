import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { grantPro, importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('does not run while the repeated password differs', async () => {
  const runtime = await startTestRuntime();
  await runtime.services.billing.buy();
  await grantPro(runtime);
  const { id } = await importTestFile(runtime, await createTextPdf(['One']));
  await renderApp(runtime.services, `/tools/protect?documentIds=${id}`);

  fireEvent.changeText(await screen.findByLabelText('Password'), 'abcd');
  fireEvent.changeText(screen.getByLabelText('Repeat password'), 'abce');

  expect(screen.getByRole('alert')).toHaveTextContent('The passwords do not match.');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
