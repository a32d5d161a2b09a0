import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPendingTicket} from '../test/utils/scenarios.mjs';
import {createPhoneUser} from './utils/phoneUser.mjs';
import {setUpEnvironment} from './utils/setUpEnvironment.mjs';

const {server, openPhone} = await setUpEnvironment();

function setOffline(page, isOffline) {
  return page.evaluate(
    value => window.controls.network.setOffline(value),
    isOffline,
  );
}

test('resubmits a corrected load after its rejection reaches the driver by push', async () => {
  const {number} = await createPendingTicket(server);
  const driver = createPhoneUser(await openPhone({username: 'driver'}));
  await driver.waitForText('Done today 2');
  const operator = createPhoneUser(await openPhone({username: 'operator'}));

  await operator.tapButton('K 48213');
  await operator.tapButton('Reject');
  await operator.tapRadio('Volume is wrong');
  await operator.tapButton('Reject ticket');

  await driver.waitForText(`Ticket ${number} was rejected`);
  await driver.tapTab('Discharge');
  await driver.tapButton('Correct volume: Cedar Bakery');
  await driver.fillField('Correct volume', '40');
  await driver.fillField('Reason', 'Typing error');
  await driver.tapButton('Save correction');
  await driver.waitForText('840 L');
  await driver.tapButton('Submit for discharge');

  await driver.waitForText('Waiting for the operator');
  const operatorApi = await server.signIn('operator');
  const tickets = await operatorApi.listItems('/tickets', {plate: 'K 48213'});
  assert.deepEqual(
    tickets.map(({status, declaredL}) => ({status, declaredL})),
    [
      {status: 'rejected', declaredL: 1200},
      {status: 'pending', declaredL: 840},
    ],
  );
});

test('sends an inspection made offline, with its photo, when the connection returns', async () => {
  const inspectorApi = await server.signIn('inspector');
  const page = await openPhone({username: 'inspector'});
  const inspector = createPhoneUser(page);
  await inspector.waitForText(/^Last synced/);

  await setOffline(page, true);
  await inspector.fillField('Name or licence number', 'cafe');
  await inspector.tapButton('Café Marina');
  await inspector.tapButton('Start inspection');
  await inspector.tapButton('All fine');
  await inspector.fillField('Fill level', '80');
  await inspector.tapButton('Take photo');
  await inspector.tapButton('Shutter');
  await inspector.tapButton('Done');
  await inspector.tapRadio('Fail');
  await inspector.fillField('Remarks', 'Have the trap cleaned');
  await inspector.tapRadio('7 days');
  await inspector.tapButton('Submit report');

  await inspector.waitForText('Saved on this phone');
  assert.deepEqual(await inspectorApi.listItems('/inspections'), []);

  await setOffline(page, false);

  await inspector.waitForText('Submitted');
  const inspections = await inspectorApi.listItems('/inspections');
  assert.deepEqual(
    inspections.map(({result, checklist, photoUrls}) => ({
      result,
      fillPct: checklist[0].fillPct,
      photoCount: photoUrls.length,
    })),
    [{result: 'fail', fillPct: 80, photoCount: 1}],
  );
});
