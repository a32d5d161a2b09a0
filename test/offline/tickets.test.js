import {waitFor} from '@testing-library/react-native';
import {selectTankVolume} from '../../src/store/selectors/tickets';
import {selectTickets} from '../../src/store/slices/cache';
import {submitTicket} from '../../src/store/thunks/collection';
import {rejectTicket} from '../utils/scenarios.mjs';
import {buildTicket, cleanTrap} from './support/fieldWork';
import {startPhone} from './support/phone';
import {listStatuses, POST_JOB, POST_TICKET} from './support/queries';
import {setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

async function submitWithLostResponse() {
  const phone = await startPhone(server, 'driver');
  await cleanTrap(phone, 'Bakehouse');
  const ticket = buildTicket(phone);
  phone.network.addFault({type: 'lostResponse', ...POST_TICKET, count: 1});
  await expect(phone.dispatch(submitTicket(ticket))).rejects.toMatchObject({
    code: 'network_error',
  });
  return {phone, ticket};
}

test('returns the same ticket when it is submitted again after a lost response', async () => {
  const {phone, ticket} = await submitWithLostResponse();

  await phone.dispatch(submitTicket(ticket));

  expect(listStatuses(phone, POST_TICKET)).toEqual(['ERR_NETWORK', 200]);
  expect(phone.select(selectTickets)).toMatchObject([
    {id: ticket.id, declaredL: 400},
  ]);
});

test('finds a ticket whose response was lost and counts its load once', async () => {
  const {phone} = await submitWithLostResponse();

  await waitFor(() => expect(phone.select(selectTickets)).toHaveLength(1));

  expect(phone.select(selectTankVolume)).toBe(400);
});

test('creates a new ticket when the one whose response was lost has been rejected', async () => {
  const {phone, ticket} = await submitWithLostResponse();
  await rejectTicket(server, ticket, 'Contaminated');
  await phone.syncAll();

  const resubmission = await phone.dispatch(submitTicket(ticket));

  expect(resubmission).toMatchObject({status: 'pending', declaredL: 400});
});

test("does not submit the assistant's ticket as the driver who signed in meanwhile", async () => {
  const phone = await startPhone(server, 'assistant');
  const resumeResponse = phone.network.addFault({
    type: 'pausedResponse',
    ...POST_JOB,
  });
  await cleanTrap(phone, 'Bakehouse');
  const submission = phone.dispatch(submitTicket(buildTicket(phone)));
  await phone.signOut();
  await phone.signIn('driver');

  resumeResponse();

  await expect(submission).rejects.toMatchObject({code: 'request_aborted'});
  expect(listStatuses(phone, POST_TICKET)).toEqual([]);
});
