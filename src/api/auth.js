import {AppError} from '../utils/errors';

function assertUser(user) {
  if (!user?.role) {
    throw new AppError('invalid_response', {
      message: 'The response has no user with a "role"',
    });
  }
}

/** @returns {Promise<{token: string, user: import('./types').User}>} */
export async function createSession(client, credentials) {
  const {data} = await client.post('/auth/login', credentials);
  assertUser(data.user);
  return data;
}

export function revokeSession(client) {
  return client.post('/auth/logout');
}

/** @returns {Promise<import('./types').User>} */
export async function fetchCurrentUser(client) {
  const {data} = await client.get('/auth/me');
  assertUser(data);
  return data;
}
