import axios from 'axios';

import {createPushService} from './pushService';

const REJECTION = {
  type: 'ticket_rejected',
  ticketId: 'ticket-1',
  ticketNumber: '100482',
  rejectReason: 'Load contains solids',
};

/** Registers a service whose polls stay pending until the test settles them. */
async function registerService() {
  const polls = [];
  const client = axios.create({
    adapter: config =>
      new Promise((resolve, reject) => polls.push({config, resolve, reject})),
  });
  const service = createPushService(client);
  const handler = jest.fn();
  const unsubscribe = service.onMessage(handler);
  const registration = service.register();
  await flushPromises();

  return {
    service,
    handler,
    unsubscribe,
    registration,
    polls,
    async resolvePoll(data) {
      polls.at(-1).resolve({status: 200, data});
      await flushPromises();
    },
    async rejectPoll() {
      polls.at(-1).reject(new Error('Network Error'));
      await flushPromises();
    },
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function measureRetryDelay() {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('delivers the messages of a poll to the handler', async () => {
  const {handler, resolvePoll} = await registerService();

  await resolvePoll({items: [REJECTION], nextCursor: '8'});

  expect(handler.mock.calls).toEqual([[REJECTION]]);
});

test('polls again from the cursor of the previous response', async () => {
  const {service, polls, resolvePoll} = await registerService();

  await resolvePoll({items: [], nextCursor: '7'});

  expect(polls.map(poll => axios.getUri(poll.config))).toEqual([
    '/push-messages',
    '/push-messages?cursor=7',
  ]);
  expect(service.getToken()).toBe('7');
});

test('sets a timeout above the 25 s for which the server holds a poll', async () => {
  const {polls} = await registerService();

  expect(polls[0].config.timeout).toBeGreaterThan(25_000);
});

test('keeps one poll open when registered twice', async () => {
  const {service, polls} = await registerService();

  await service.register();
  await flushPromises();

  expect(polls).toHaveLength(1);
});

test('resolves the registration when the first poll fails', async () => {
  const {registration, rejectPoll} = await registerService();

  await rejectPoll();

  await expect(registration).resolves.toBeUndefined();
});

test('doubles the retry delay up to 30 s while polls fail', async () => {
  const {rejectPoll} = await registerService();
  const delays = [];

  while (delays.length < 7) {
    await rejectPoll();
    delays.push(await measureRetryDelay());
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the retry delay after a successful poll', async () => {
  const {rejectPoll, resolvePoll} = await registerService();
  await rejectPoll();
  await jest.advanceTimersToNextTimerAsync();
  await resolvePoll({items: [], nextCursor: '7'});

  await rejectPoll();

  expect(await measureRetryDelay()).toBe(1000);
});

test('retries from the same cursor when a captive portal returns HTML', async () => {
  const {polls, resolvePoll} = await registerService();
  await resolvePoll({items: [], nextCursor: '7'});

  await resolvePoll('<html>Sign in to the guest network</html>');

  expect(await measureRetryDelay()).toBe(1000);
  expect(axios.getUri(polls[2].config)).toBe('/push-messages?cursor=7');
});

test('aborts the open poll on unregister', async () => {
  const {service, polls} = await registerService();

  service.unregister();

  expect(polls[0].config.signal.aborted).toBe(true);
});

test('discards a response that arrives after unregister', async () => {
  const {service, handler, resolvePoll} = await registerService();
  service.unregister();

  await resolvePoll({items: [REJECTION], nextCursor: '8'});

  expect(handler).not.toHaveBeenCalled();
});

test('cancels a scheduled retry on unregister', async () => {
  const {service, rejectPoll} = await registerService();
  await rejectPoll();

  service.unregister();

  expect(jest.getTimerCount()).toBe(0);
});

test('clears the cursor on unregister, so that the next user does not inherit it', async () => {
  const {service, resolvePoll} = await registerService();
  await resolvePoll({items: [], nextCursor: '7'});

  service.unregister();

  expect(service.getToken()).toBeNull();
});

test('stops calling a handler after it unsubscribes', async () => {
  const {handler, unsubscribe, resolvePoll} = await registerService();
  unsubscribe();

  await resolvePoll({items: [REJECTION], nextCursor: '8'});

  expect(handler).not.toHaveBeenCalled();
});
