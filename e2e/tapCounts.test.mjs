import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cleanAllTraps, createPendingTicket} from '../test/utils/scenarios.mjs';
import {createPhoneUser} from './utils/phoneUser.mjs';
import {setUpEnvironment} from './utils/setUpEnvironment.mjs';

const {server, openPhone} = await setUpEnvironment();

function assertTapCount(user, maxTapCount) {
  const tapCount = user.getTapCount();
  assert.ok(
    tapCount <= maxTapCount,
    `tapCount is ${tapCount}; expected at most ${maxTapCount}`,
  );
}

test('completes a one-trap stop in at most 10 taps', async () => {
  const driver = createPhoneUser(await openPhone({username: 'driver'}));

  await driver.tapButton('Cedar Bakery');
  await driver.tapButton('Start');
  await driver.cleanTrap('Bakehouse', '400');

  await driver.waitForText('Done today 1');
  assertTapCount(driver, 10);
});

test('submits a discharge in at most 2 taps', async () => {
  await cleanAllTraps(await server.signIn('driver'));
  const driver = createPhoneUser(await openPhone({username: 'driver'}));

  await driver.tapTab('Discharge');
  await driver.tapButton('Submit for discharge');

  await driver.waitForText('Show this at the gate');
  assertTapCount(driver, 2);
});

test('goes from the gate to an invoice in at most 7 taps', async () => {
  await createPendingTicket(server);
  const operator = createPhoneUser(await openPhone({username: 'operator'}));

  await operator.tapButton('K 48213');
  await operator.fillField('Measured', '1200');
  await operator.selectOption('Waste grade', 'B');
  await operator.tapButton('Approve');
  await operator.tapButton('Mark discharged');
  await operator.tapButton('Issue invoice');

  await operator.waitForText('Issued');
  assertTapCount(operator, 7);
});

test('submits a passing one-trap inspection in at most 8 taps', async () => {
  const inspector = createPhoneUser(await openPhone({username: 'inspector'}));

  await inspector.tapButton('Cedar Bakery');
  await inspector.tapButton('Start inspection');
  await inspector.tapButton('All fine');
  await inspector.fillField('Fill level', '10');
  await inspector.tapRadio('Pass');
  await inspector.tapButton('Submit report');

  await inspector.waitForText('Submitted');
  assertTapCount(inspector, 8);
});
