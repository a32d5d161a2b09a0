import {after, afterEach, beforeEach} from 'node:test';
import {startEnvironment} from './environment.mjs';

/**
 * Await at the top level of a test file. Each test starts from the default
 * fixtures, and fails on a console error or an uncaught exception.
 */
export async function setUpEnvironment() {
  const environment = await startEnvironment();
  beforeEach(() => environment.server.loadFixtures());
  afterEach(environment.closePhones);
  after(environment.stop);
  return environment;
}
