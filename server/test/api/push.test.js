import {expect, test} from 'vitest';
import {pollPushMessages} from '../../src/modules/push/service.js';
import {createCrew, createNextShiftDriver} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {getPushCursor, startPushPoll} from '../support/push.js';
import {
  approveTicket,
  arrangeLoad,
  arrangeTicket,
  buildTicket,
  dischargeTicket,
  getRecord,
  postRecord,
  rejectTicket,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();

function pollWithShortTimeout(user, cursor) {
  return pollPushMessages(testApp.db, {
    user,
    cursor,
    pushListener: testApp.pushListener,
    timeoutMs: 1,
    signal: new AbortController().signal,
  });
}

test('returns no earlier message to a call without a cursor', async () => {
  const {driver} = await arrangeTicket(testApp);

  expect(await getRecord(driver, '/push-messages')).toMatchObject({items: []});
});

test.each(['driver', 'assistant'])(
  'answers the waiting %s when a ticket is rejected',
  async role => {
    const scenario = await arrangeTicket(testApp);
    const poll = await startPushPoll(testApp.db, scenario[role]);

    const {id, number} = await rejectTicket(scenario, 'Contains motor oil');

    expect(await poll.page).toMatchObject({
      items: [
        {
          type: 'ticket_rejected',
          ticketId: id,
          ticketNumber: number,
          rejectReason: 'Contains motor oil',
        },
      ],
    });
  },
);

test('returns the messages since the cursor, oldest first', async () => {
  const load = await arrangeLoad(testApp);
  const cursor = await getPushCursor(load.driver);
  const ticket = await postRecord(load.driver, '/tickets', buildTicket(load));
  await approveTicket({...load, ticket});
  await dischargeTicket({...load, ticket});

  const {items} = await getRecord(load.driver, '/push-messages', {cursor});

  expect(items.map(item => item.type)).toEqual([
    'ticket_created',
    'ticket_approved',
    'ticket_discharged',
  ]);
});

test("tells the tanker's next driver of a rejection", async () => {
  const scenario = await arrangeTicket(testApp);
  const nextDriver = await createNextShiftDriver(testApp, scenario.driver);
  const cursor = await getPushCursor(nextDriver);

  await rejectTicket(scenario);

  expect(await getRecord(nextDriver, '/push-messages', {cursor})).toMatchObject(
    {
      items: [{type: 'ticket_rejected'}],
    },
  );
});

test('times out with no items and the same cursor after all messages are read', async () => {
  const {driver} = await arrangeTicket(testApp);
  const {nextCursor} = await getRecord(driver, '/push-messages', {cursor: '0'});

  expect(await pollWithShortTimeout(driver, nextCursor)).toEqual({
    items: [],
    nextCursor,
  });
});

test("returns no message about another crew's ticket", async () => {
  await arrangeTicket(testApp);
  const {driver} = await createCrew(testApp);

  expect(await pollWithShortTimeout(driver, '0')).toMatchObject({items: []});
});
