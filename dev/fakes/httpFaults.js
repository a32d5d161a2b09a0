import {AxiosError} from 'axios';

/**
 * @typedef {object} HttpFault
 * @property {keyof typeof FAULT_HANDLERS} type
 * @property {string} [method] Limits the fault to one HTTP method.
 * @property {string | RegExp} [url] Limits the fault to an exact path or a pattern.
 * @property {number} [count] Limits the fault to the first `count` matching requests.
 * @property {number} [delayMs] For 'delay'.
 * @property {number} [status] For 'serverError' and 'conflict'.
 * @property {string} [code] For 'serverError' and 'conflict'.
 * @property {number} [timeoutMs] Shortens the timeout of a request that has one.
 */

const CAPTIVE_PORTAL_HTML =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to connect</h1>';

function createResponse(config, status, contentType, data) {
  return {config, status, data, headers: {'content-type': contentType}};
}

async function respondWithError(config, status, code) {
  const message = `Request failed with status code ${status}`;
  const json = JSON.stringify({error: {code, message, details: {}}});
  const body =
    config.responseType === 'arraybuffer'
      ? new TextEncoder().encode(json)
      : json;
  const response = createResponse(config, status, 'application/json', body);
  if (!config.validateStatus || config.validateStatus(status)) {
    return response;
  }
  const axiosCode =
    status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(message, axiosCode, config, {}, response);
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

/** Each handler settles one request. `send` passes the request on to the server. */
export const FAULT_HANDLERS = {
  async delay({delayMs = 2000}, config, send) {
    await new Promise(resolve => {
      const timer = setTimeout(resolve, delayMs);
      config.signal.addEventListener('abort', () => clearTimeout(timer));
    });
    return send();
  },

  serverError: ({status = 500, code = 'internal_error'}, config) =>
    respondWithError(config, status, code),

  conflict: ({status = 409, code = 'request_status_conflict'}, config) =>
    respondWithError(config, status, code),

  async lostResponse(fault, config, send) {
    await Promise.allSettled([send()]);
    throw createNetworkError(config);
  },

  async pausedResponse({removal}, config, send) {
    const response = send();
    await Promise.allSettled([response, removal]);
    return response;
  },

  captivePortal: async (fault, config) =>
    createResponse(config, 200, 'text/html', CAPTIVE_PORTAL_HTML),

  noResponse: () => new Promise(() => {}),
};

export function matchesRequest({method, url}, request) {
  const matchesMethod =
    !method || method.toUpperCase() === request.method.toUpperCase();
  const matchesUrl =
    !url ||
    (typeof url === 'string' ? url === request.url : url.test(request.url));
  return matchesMethod && matchesUrl;
}
