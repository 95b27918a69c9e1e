import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';

async function pressBuy(purchaseOutcome) {
  const services = createFakeServices();
  services.billing.purchaseOutcome = purchaseOutcome;
  await renderApp(services, '/settings/pro');
  const buyButton = await screen.findByRole('button', { name: 'Buy for $14.99' });
  await act(async () => fireEvent.press(buyButton));
  return services;
}

it('unlocks Pro when the store confirms a pending payment', async () => {
  const { billing } = await pressBuy('pending');
  await screen.findByText(/Your payment is pending/);

  await act(() => billing.setAccountStatus('owned'));

  expect(await screen.findByRole('heading', { name: 'Pro is unlocked' })).toBeOnTheScreen();
});

it('explains a failed purchase', async () => {
  await pressBuy('storeFailed');

  expect(await screen.findByText(/The store could not complete this/)).toBeOnTheScreen();
});

it('shows no error after a cancelled purchase', async () => {
  await pressBuy('cancelled');

  await screen.findByRole('button', { name: 'Buy for $14.99', disabled: false });
  expect(screen.queryByText(/the store|cancel/i)).toBeNull();
});

it('loads the price on Retry after the store was unreachable', async () => {
  const services = createFakeServices();
  services.billing.isOnline = () => false;
  await renderApp(services, '/settings/pro');
  await screen.findByText(/The store cannot be reached/);

  services.billing.isOnline = () => true;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Buy for $14.99' })).toBeOnTheScreen();
});
