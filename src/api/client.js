import axios from 'axios';
import {AppError} from '../utils/errors';

const REQUEST_TIMEOUT_MS = 20000;

// A captive portal or proxy can answer with any status, so the status alone
// does not show that the response came from the API.
function isApiResponse({config, data, headers, status}) {
  if (status >= 400) {
    return typeof data?.error?.code === 'string';
  }
  if (config.responseType === 'arraybuffer') {
    return headers['content-type'] === 'application/pdf';
  }
  return status === 204 || (typeof data === 'object' && data !== null);
}

/**
 * Creates the app's one HTTP client. Every rejection is an AppError.
 *
 * @param {object} options
 * @param {string} options.baseURL
 * @param {import('axios').AxiosAdapter} [options.adapter]
 * @param {() => string | null} options.getToken
 * @param {(timing: {clockOffsetMs: number, roundTripMs: number}) => void} options.onReachable
 * @param {() => void} options.onUnreachable
 * @param {() => void} options.onUnauthenticated
 * @param {AbortSignal} options.signal Aborts every call that has no signal of its own.
 */
export function createApiClient({
  baseURL,
  adapter,
  getToken,
  onReachable,
  onUnreachable,
  onUnauthenticated,
  signal,
}) {
  const client = axios.create({
    baseURL,
    adapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function prepareRequest(config) {
    config.sentAt = Date.now();
    config.sessionToken = getToken();
    if (config.sessionToken) {
      config.headers.Authorization = `Bearer ${config.sessionToken}`;
    }
    return config;
  }

  function handleResponse(response) {
    const {config, data, headers, status} = response;
    if (config.sessionToken !== getToken()) {
      throw new AppError('request_aborted', {
        message: `The session changed during ${config.url}`,
      });
    }
    if (!isApiResponse(response)) {
      onUnreachable();
      throw new AppError('invalid_response', {
        message: `${config.url} answered ${status} with an unexpected body`,
      });
    }

    onReachable({
      clockOffsetMs: Date.parse(headers.date) - Date.now(),
      roundTripMs: Date.now() - config.sentAt,
    });
    if (status === 401 && config.sessionToken) {
      onUnauthenticated();
    }
    if (status >= 400) {
      throw new AppError(data.error.code, {...data.error, status});
    }
    return response;
  }

  function handleTransportError(cause) {
    if (axios.isCancel(cause)) {
      throw new AppError('request_aborted', {cause});
    }
    onUnreachable();
    throw new AppError('network_error', {message: cause.message, cause});
  }

  // A synchronous interceptor reads the token in the caller's tick, so a call
  // cannot go out with the token of a user who signed in after it was made.
  client.interceptors.request.use(prepareRequest, null, {synchronous: true});
  client.interceptors.response.use(handleResponse, handleTransportError);
  return client;
}
