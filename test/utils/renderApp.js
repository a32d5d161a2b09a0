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
 * @param {string} [options.username] Signs in as this user through the form.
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

  arrangeDevice?.(fakes.controls);
  await launchApp(fakes);
  if (username) {
    await signIn(username);
  }
  return {...fakes, user, signIn, killApp, restartApp: () => launchApp(fakes)};
}
