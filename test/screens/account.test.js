import {screen} from '@testing-library/react-native';
import ar from '../../src/languages/ar.json';
import es from '../../src/languages/es.json';
import {
  fillField,
  openCleaningForm,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  saveCleaning,
  setUpTestServer,
  submitSignInForm,
  waitForItems,
} from '../utils';

const server = setUpTestServer();

test('offers Settings in Profile when notifications are blocked', async () => {
  const {controls} = await renderApp({
    server,
    username: 'driver',
    arrangeDevice: device =>
      device.permissions.setStatus('notifications', 'blocked'),
  });
  await pressTab('Profile');

  await pressButton('Turn on notifications in Settings');

  expect(controls.externalApps.getOpenedLinks()).toMatchObject([
    {type: 'appSettings'},
  ]);
});

describe('Sign-in', () => {
  test('shows an error under each empty field', async () => {
    await renderApp({server});

    await pressButton('Sign in');

    expect(screen.getByText('Enter your user name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('shows an error and keeps the user name after a wrong password', async () => {
    const {user} = await renderApp({server});

    await submitSignInForm(user, {
      username: 'driver',
      password: `${server.password}x`,
    });

    expect(
      await screen.findByText('Wrong user name or password.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('User name')).toHaveDisplayValue('driver');
  });

  test('refuses an account that has no role', async () => {
    await server.importRows('users', [{username: 'clerk', name: 'Cleo Clerk'}]);
    const {user} = await renderApp({server});

    await submitSignInForm(user, {
      username: 'clerk',
      password: server.password,
    });

    expect(
      await screen.findByText('Account not enabled for mobile use.'),
    ).toBeOnTheScreen();
  });

  test('succeeds on a retry after the server was unreachable', async () => {
    const {user, controls} = await renderApp({server});
    controls.network.setOffline(true);
    await submitSignInForm(user, {
      username: 'driver',
      password: server.password,
    });
    await screen.findByText(/Can’t reach the server.*try again/);

    controls.network.setOffline(false);
    await pressButton('Sign in');

    expect(await screen.findByText('Cedar Bakery')).toBeOnTheScreen();
  });
});

describe('Session', () => {
  test('persists across a restart', async () => {
    const {restartApp} = await renderApp({server, username: 'driver'});
    await screen.findByText('Cedar Bakery');

    await restartApp();

    expect(await screen.findByText('Cedar Bakery')).toBeOnTheScreen();
  });

  test('is not restored by a restart after sign-out', async () => {
    const {restartApp} = await renderApp({server, username: 'operator'});
    await pressTab('Profile');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByLabelText('User name');

    await restartApp();

    expect(await screen.findByLabelText('User name')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test("shows an assistant's name, role, linked driver and tanker", async () => {
    await renderApp({server, username: 'assistant'});

    await pressTab('Profile');

    expect(await screen.findByText('Asha Assistant')).toBeOnTheScreen();
    expect(screen.getByText('Assistant')).toBeOnTheScreen();
    expect(screen.getByText('Dana Driver')).toBeOnTheScreen();
    expect(screen.getByText('K 48213')).toBeOnTheScreen();
  });
});

describe('Language', () => {
  async function chooseLanguage(nativeName) {
    await pressTab('Profile');
    await pressButton('Language');
    await pressRadio(nativeName);
  }

  test.each([
    ['es-MX', es.signIn.tagline],
    ['ar-AE', ar.signIn.tagline],
    ['fr-FR', 'From grease trap to recycling plant.'],
  ])('follows the phone when its locale is %s', async (languageTag, text) => {
    await renderApp({
      server,
      arrangeDevice: ({locale}) => locale.setLanguageTag(languageTag),
    });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('restarts right to left after Arabic is chosen on Sign-in', async () => {
    const {services, restartApp} = await renderApp({server});
    await pressButton('English');
    await pressRadio('العربية');
    await screen.findByText(ar.language.restartTitle);

    await restartApp();

    expect(await screen.findByText(ar.signIn.tagline)).toBeOnTheScreen();
    expect(services.locale.isRtlLayout()).toBe(true);
  });

  test("changes from Plus Jakarta Sans to the phone's own font for Arabic", async () => {
    await renderApp({server});
    expect(await screen.findByText('Sign in')).toHaveStyle({
      fontFamily: 'PlusJakartaSans-Bold',
    });

    await pressButton('English');
    await pressRadio('العربية');

    expect(await screen.findByText(ar.signIn.submit)).toHaveStyle({
      fontFamily: 'System',
    });
  });

  test('keeps a draft through a switch and its restart', async () => {
    const {restartApp} = await renderApp({server, username: 'driver'});
    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    await fillField('Volume collected', '350');
    await pressButton('Back');
    await pressButton('Back');

    await chooseLanguage('العربية');
    await restartApp();

    await pressTab(new RegExp(ar.requests.tabs.inProgress));
    await pressButton('Cedar Bakery');
    await pressButton('Bakehouse');
    expect(await screen.findByLabelText(ar.cleaning.volume)).toHaveDisplayValue(
      '350',
    );
  });

  test('sends a record that was queued before a switch', async () => {
    const driver = await server.signIn('driver');
    const {controls} = await renderApp({server, username: 'driver'});
    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    controls.network.setOffline(true);
    await saveCleaning({volumeText: '350'});

    await chooseLanguage('Español');
    await screen.findByText(es.profile.signOut);
    controls.network.setOffline(false);

    expect(await waitForItems(driver, '/trap-jobs')).toMatchObject([
      {volumeL: 350},
    ]);
  });

  test('sends numbers and dates in ASCII digits when it is Arabic', async () => {
    const inspector = await server.signIn('inspector');
    const {controls} = await renderApp({server, username: 'inspector'});
    await chooseLanguage('العربية');
    await pressTab(ar.tabs.Entities);
    await pressButton('Café Marina');
    await pressButton(ar.entity.startInspection);

    await pressButton(ar.inspection.allFine);
    await fillField(ar.inspection.fillLevel, '٤٥');
    await pressRadio(ar.statuses.warning);
    await pressRadio(/١٤/);
    await pressButton(ar.inspection.submit);

    await waitForItems(inspector, '/inspections');
    const [{body}] = controls.network.getRequests({
      method: 'POST',
      url: '/inspections',
    });
    expect(body).toMatchObject({
      checklist: [{fillPct: 45}],
      inspectedAt: expect.stringMatching(/^\d{4}-\d{2}-\d{2}T[\d:.+Z-]+$/),
      followUpDate: expect.stringMatching(/^\d{4}-\d{2}-\d{2}$/),
    });
  });
});
