import './mockNativeLibraries';
import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

import { fakeStoreBillingModule } from './native/fakeStoreBillingModule';

it('boots the production entry point to an empty Library', async () => {
  globalThis.expo.modules.StoreBilling = fakeStoreBillingModule;
  // Metro implements `require.context`, and Jest does not.
  jest.doMock('../src/routeContext', () => ({ routeContext: getMockContext('./app') }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('No documents yet', {}, { timeout: 60_000 })).toBeOnTheScreen();
});
