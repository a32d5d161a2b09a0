import {getMiddayTimeZone} from '../../test/utils/middayTimeZone.js';
import {startTestServer} from '../../test/utils/testServer.mjs';
import {launchChromium} from './chromium.mjs';
import {serveStaticPreview} from './staticPreview.mjs';

const PHONE_VIEWPORT = {width: 390, height: 844};
const ACTION_TIMEOUT_MS = 20_000;

/** Starts a test server on an empty database, the built preview and Chromium. */
export async function startEnvironment() {
  const server = await startTestServer({timeZone: getMiddayTimeZone()});
  const browser = await launchChromium().catch(async error => {
    await server.stop();
    throw error;
  });
  const preview = await serveStaticPreview(server.url);
  const errorMessages = [];

  async function signIn(page, username) {
    const passwordField = page.getByLabel('Password', {exact: true});
    await page.getByLabel('User name').fill(username);
    await passwordField.fill(server.password);
    await page.getByRole('button', {name: 'Sign in'}).click();
    await passwordField.waitFor({state: 'detached'});
  }

  /**
   * Opens a phone with its own empty storage, and resolves with its page.
   *
   * @param {object} [options] Other options go to Playwright's `newContext`.
   * @param {string} [options.username] Signs in as this user through the form.
   * @param {(controls: object) => void} [options.arrangeDevice] Runs in the page before each launch.
   * @param {RegExp} [options.expectedError] Matches console errors that the test provokes.
   */
  async function openPhone({
    username,
    arrangeDevice,
    expectedError,
    ...contextOptions
  } = {}) {
    const context = await browser.newContext({
      baseURL: preview.url,
      viewport: PHONE_VIEWPORT,
      timezoneId: server.timeZone,
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', webError =>
      errorMessages.push(webError.error().stack),
    );
    context.on('console', message => {
      if (message.type() === 'error' && !expectedError?.test(message.text())) {
        errorMessages.push(`${message.text()} (${message.location().url})`);
      }
    });
    if (arrangeDevice) {
      await context.addInitScript(
        `addEventListener('phonestart', event => (${arrangeDevice})(event.detail))`,
      );
    }

    const page = await context.newPage();
    await page.goto('/phone');
    if (username) {
      await signIn(page, username);
    }
    return page;
  }

  /** Closes every phone. Rejects if one had a console error or an uncaught exception. */
  async function closePhones() {
    await Promise.all(browser.contexts().map(context => context.close()));
    const messages = errorMessages.splice(0);
    if (messages.length > 0) {
      throw new Error(`The page reported errors:\n${messages.join('\n')}`);
    }
  }

  async function stop() {
    await browser.close();
    await preview.stop();
    await server.stop();
  }

  return {server, openPhone, closePhones, stop};
}
