import {waitFor} from '@testing-library/react-native';
import {selectQueueEntries} from '../../../src/store/selectors/queue';

// Filters for network.addFault and network.getRequests.
export const POST_JOB = {method: 'POST', url: '/trap-jobs'};
export const POST_PHOTO = {method: 'POST', url: '/photos'};
export const POST_TICKET = {method: 'POST', url: '/tickets'};

export function listStatuses({controls}, filter) {
  return controls.network.getRequests(filter).map(({status}) => status);
}

export function waitForStatuses(phone, filter, expectedStatuses) {
  return waitFor(() =>
    expect(listStatuses(phone, filter)).toEqual(expectedStatuses),
  );
}

export function waitForEmptyQueue(phone) {
  return waitFor(() => expect(phone.select(selectQueueEntries)).toEqual([]));
}

/** Returns the ids of a server table's rows. */
export async function listRowIds(server, tableName) {
  const rows = await server.runSql(`select id from ${tableName}`);
  return rows.map(({id}) => id);
}

export async function countReceivedPhotos(server) {
  const rows = await server.runSql(
    'select id from photos where received_at is not null',
  );
  return rows.length;
}

export function revokeTokens(server) {
  return server.runSql('delete from sessions');
}
