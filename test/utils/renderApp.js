import {
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {Toast} from 'toastify-react-native';
import {createFakeServices} from '../../dev/fakes';
import {App} from '../../src/App';
import {createStore} from '../../src/store/createStore';
import * as lifecycle from '../../src/store/thunks/lifecycle';
import * as session from '../../src/store/thunks/session';
import {startAppProcess} from './appProcess';
import {SAFE_AREA_METRICS} from './systemEvents';

let currentRender = null;

/** Kills the process on unmount, which Testing Library also does after each test. */
function AppProcess({services, killProcess}) {
  useLayoutEffect(
    () => () => {
      killProcess();
      // A visible toast has a timer that unmounting does not clear.
      Toast.hide();
    },
    [killProcess],
  );
  return <App services={services} safeAreaMetrics={SAFE_AREA_METRICS} />;
}

async function killApp() {
  await currentRender?.unmountAsync();
}

async function launchApp(fakes) {
  await killApp();
  currentRender = await renderAsync(<AppProcess {...startAppProcess(fakes)} />);
}

async function storeSession(services, credentials) {
  const store = createStore(services);
  await store.dispatch(lifecycle.launchApp(store));
  await store.dispatch(session.signIn(credentials));
  store.dispatch(lifecycle.shutDownApp());
}

export async function submitSignInForm(user, {username, password}) {
  await user.paste(await screen.findByLabelText('User name'), username);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
}

/**
 * Launches the whole app on a simulated phone.
 *
 * @param {object} options
 * @param {{url: string, password: string}} options.server
 * @param {string} [options.username] Launches with this user's stored session. The returned `signIn` uses the form.
 * @param {(controls: object) => void} [options.arrangeDevice] Runs before the launch.
 */
export async function renderApp({server, username, arrangeDevice}) {
  const fakes = createFakeServices({apiUrl: server.url});
  const user = userEvent.setup();

  async function signIn(name) {
    await submitSignInForm(user, {username: name, password: server.password});
    await waitFor(() =>
      expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen(),
    );
  }

  if (username) {
    await storeSession(fakes.services, {username, password: server.password});
  }
  arrangeDevice?.(fakes.controls);
  await launchApp(fakes);
  if (username) {
    await screen.findAllByRole('tab');
  }
  return {...fakes, user, signIn, killApp, restartApp: () => launchApp(fakes)};
}
