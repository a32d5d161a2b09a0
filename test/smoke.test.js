import {screen} from '@testing-library/react-native';
import {renderApp, setUpTestServer} from './utils';

const server = setUpTestServer();

test("shows the driver's requests after a restart with no second sign-in", async () => {
  const {restartApp} = await renderApp({server, username: 'driver'});
  await screen.findByText('Cedar Bakery');

  await restartApp();

  expect(await screen.findByText('Cedar Bakery')).toBeOnTheScreen();
});
