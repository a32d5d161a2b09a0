import {selectRefusedCleanings} from '../../src/store/selectors/jobs';
import {selectTankVolume} from '../../src/store/selectors/tickets';
import {retryEntry} from '../../src/store/thunks/queue';
import {cleanTrap} from './support/fieldWork';
import {startPhone} from './support/phone';
import {countReceivedPhotos, waitForEmptyQueue} from './support/queries';
import {setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

async function acceptRefusedJob() {
  const phone = await startPhone(server, 'driver');
  await server.admin.post('/requests/REQ-2/cancel');
  const {id: jobId} = await cleanTrap(phone, 'Bakehouse');
  await phone.syncAll();
  await server.admin.post(`/refused-jobs/${jobId}/accept`);
  await phone.syncAll();
  return {phone, jobId};
}

describe('a refused 400 L job that the back office accepted', () => {
  test('is no longer reported as left out of the load', async () => {
    const {phone} = await acceptRefusedJob();

    expect(phone.select(selectRefusedCleanings)).toEqual([]);
  });

  test('counts once while its retry waits for a connection', async () => {
    const {phone, jobId} = await acceptRefusedJob();
    phone.network.setOffline(true);

    await phone.dispatch(retryEntry(jobId));

    expect(phone.select(selectTankVolume)).toBe(400);
  });

  test('uploads its photos on Retry', async () => {
    const {phone, jobId} = await acceptRefusedJob();

    await phone.dispatch(retryEntry(jobId));

    await waitForEmptyQueue(phone);
    expect(await countReceivedPhotos(server)).toBe(2);
  });
});
