import pg from 'pg';
import {getConnectionOptions} from '../../db/client.js';
import {PUSH_CHANNEL} from './queries.js';

const RECONNECT_DELAY_MS = 1000;

/**
 * Listens for push notifications on a dedicated connection, and reconnects when
 * that connection is lost. Resolves after the first attempt, whatever its result.
 */
export async function startPushListener(databaseUrl, logger) {
  const subscriptions = new Set();
  let client;
  let reconnectTimer;
  let isClosed = false;

  function notifyAllSubscribers() {
    subscriptions.forEach(subscription => subscription.callback());
  }

  function handleNotification({payload: driverId}) {
    for (const subscription of subscriptions) {
      if (subscription.driverId === driverId) {
        subscription.callback();
      }
    }
  }

  function logConnectionError(error) {
    logger.warn({err: error}, 'push listener has no connection');
  }

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    }
  }

  async function connect() {
    client = new pg.Client(getConnectionOptions(databaseUrl));
    client.on('notification', handleNotification);
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${PUSH_CHANNEL}`);
      logger.info('push listener connected');
      // Notifications sent while there was no connection are lost.
      notifyAllSubscribers();
    } catch (error) {
      logConnectionError(error);
      await client.end();
    }
  }

  await connect();
  return {
    /**
     * Calls `callback` whenever `driverId` may have a new message, and when the
     * listener is closed. Returns a function that unsubscribes.
     */
    subscribe(driverId, callback) {
      const subscription = {driverId, callback};
      subscriptions.add(subscription);
      if (isClosed) {
        callback();
      }
      return () => subscriptions.delete(subscription);
    },

    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      notifyAllSubscribers();
      await client.end();
    },
  };
}
