import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../utils';
import {cleanTrap} from './fieldWork';
import {startPhone} from './phone';

/**
 * Signs in and runs `arrangePhone(phone)` without React, which is faster than
 * the screens, then kills that process and launches the whole app on the phone.
 */
export async function renderArrangedApp(server, username, arrangePhone) {
  const app = await renderApp({server});
  await app.killApp();
  const phone = await startPhone(server, username, app);
  await arrangePhone?.(phone);
  await phone.flushKeys('queue', 'cache');
  phone.killProcess();
  await app.restartApp();
  await screen.findByText('Profile');
  return app;
}

/** Launches the driver's app offline, with a 400 L job for Bakehouse in the queue. */
export function renderQueuedJob(server) {
  return renderArrangedApp(server, 'driver', phone => {
    phone.network.setOffline(true);
    return cleanTrap(phone, 'Bakehouse');
  });
}

/** Presses a button twice with no render in between. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
