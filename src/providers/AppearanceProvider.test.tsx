import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp } from '../../test/renderApp';

it("gives the system's bars and pickers the app's theme", async () => {
  const services = createFakeServices();
  const setAppTheme = jest.spyOn(services.systemSettings, 'setAppTheme');

  await renderApp(services);

  expect(setAppTheme).toHaveBeenLastCalledWith('dark');
});
