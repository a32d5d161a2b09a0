// The server holds a poll for up to 25 s.
const POLL_TIMEOUT_MS = 40_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Delivers ticket status changes by long polling GET /push-messages.
 * `register` resolves after the first poll, also when that poll fails.
 *
 * @param {import('axios').AxiosInstance} client
 * @returns {import('./types').PushService}
 */
export function createPushService(client) {
  const handlers = new Set();
  let abortController = null;
  let retryTimer = null;
  let cursor = null;

  async function pollMessages(signal, retryDelayMs = INITIAL_RETRY_DELAY_MS) {
    const page = await fetchPage(client, cursor, signal);
    if (signal.aborted) {
      return;
    }
    if (page === null) {
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(
        () => pollMessages(signal, nextDelayMs),
        retryDelayMs,
      );
      return;
    }

    cursor = page.nextCursor;
    // The next poll starts first, so that a throwing handler cannot stop delivery.
    pollMessages(signal);
    for (const message of page.items) {
      handlers.forEach(handler => handler(message));
    }
  }

  return {
    async register() {
      if (abortController === null) {
        abortController = new AbortController();
        await pollMessages(abortController.signal);
      }
    },

    unregister() {
      abortController?.abort();
      abortController = null;
      clearTimeout(retryTimer);
      cursor = null;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    getToken: () => cursor,
  };
}

/** Resolves with null when the call fails or its body is not a message page. */
async function fetchPage(client, cursor, signal) {
  try {
    const {data} = await client.get('/push-messages', {
      params: {cursor},
      timeout: POLL_TIMEOUT_MS,
      signal,
    });
    return Array.isArray(data.items) ? data : null;
  } catch {
    return null;
  }
}
