import {once} from 'node:events';
import {createServer} from 'node:http';
import {waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {createFakeServices} from '../../dev/fakes';

let server;
let receivedPaths;
let client;
let network;

beforeEach(async () => {
  receivedPaths = [];
  server = createServer((request, response) => {
    receivedPaths.push(request.url);
    response.end('{"status":"ok"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const {services, controls} = createFakeServices();
  network = controls.network;
  client = axios.create({
    baseURL: `http://127.0.0.1:${server.address().port}`,
    adapter: services.httpAdapter,
  });
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('logs a request with its body and status', async () => {
  await client.post('/trap-jobs', {volumeL: 400});

  expect(network.getRequests()).toEqual([
    {method: 'POST', url: '/trap-jobs', body: {volumeL: 400}, status: 200},
  ]);
});

test.each([
  ['serverError', 500, 'application/json'],
  ['conflict', 409, 'application/json'],
  ['captivePortal', 200, 'text/html'],
])(
  'answers a %s fault with %i %s and sends nothing',
  async (type, status, contentType) => {
    network.addFault({type});

    const response = await client.get('/requests', {validateStatus: null});

    expect(response.status).toBe(status);
    expect(response.headers['content-type']).toBe(contentType);
    expect(receivedPaths).toEqual([]);
  },
);

test('reaches the server but rejects when the response is lost', async () => {
  network.addFault({type: 'lostResponse'});

  await expect(client.post('/trap-jobs')).rejects.toThrow('Network Error');

  expect(receivedPaths).toEqual(['/trap-jobs']);
});

test('applies a fault only to the first `count` matching requests', async () => {
  network.addFault({
    type: 'serverError',
    method: 'POST',
    url: '/photos',
    count: 1,
  });

  await Promise.allSettled([
    client.get('/photos'),
    client.post('/tickets'),
    client.post('/photos'),
    client.post('/photos'),
  ]);

  expect(network.getRequests().map(({status}) => status)).toEqual([
    200, 200, 500, 200,
  ]);
});

test('delivers a paused response when its fault is removed', async () => {
  const removeFault = network.addFault({type: 'pausedResponse'});
  const response = client.get('/requests');
  await waitFor(() => expect(receivedPaths).toEqual(['/requests']));
  expect(network.getRequests()).toMatchObject([{status: 'pending'}]);

  removeFault();

  await expect(response).resolves.toMatchObject({status: 200});
});

test.each(['noResponse', 'delay'])(
  'times out during a %s fault',
  async type => {
    network.addFault({type});

    await expect(client.get('/requests', {timeout: 5})).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });
  },
);

test('cancels an unanswered request when its signal aborts', async () => {
  const controller = new AbortController();
  network.addFault({type: 'noResponse'});
  const response = client.get('/requests', {signal: controller.signal});

  controller.abort();

  await expect(response).rejects.toMatchObject({code: 'ERR_CANCELED'});
});

test('rejects a request in flight when the phone goes offline', async () => {
  const response = client.get('/push-messages');

  network.setOffline(true);

  await expect(response).rejects.toMatchObject({code: 'ERR_NETWORK'});
});
