import axios, {AxiosError, CanceledError} from 'axios';
import {createNetworkError, FAULT_HANDLERS} from './httpFaults';

async function sendThroughFaults(config, [fault, ...remainingFaults]) {
  if (!fault) {
    return axios.getAdapter(axios.defaults.adapter, config)(config);
  }
  return FAULT_HANDLERS[fault.type](fault, config, () =>
    sendThroughFaults(config, remainingFaults),
  );
}

function createTimeoutError(config) {
  const message = `timeout of ${config.timeout}ms exceeded`;
  return new AxiosError(message, AxiosError.ECONNABORTED, config, {});
}

/**
 * Sends one request through `faults`. The timeout, the abort signal and a
 * disconnection reject it at any stage, also while a fault holds it.
 */
export async function sendRequest(config, {faults, onDisconnect}) {
  const controller = new AbortController();
  const {signal} = controller;
  const interruption = new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });

  const timeoutMs = Math.min(
    config.timeout,
    ...faults.map(fault => fault.timeoutMs ?? Infinity),
  );
  const timer =
    timeoutMs > 0
      ? setTimeout(
          () => controller.abort(createTimeoutError(config)),
          timeoutMs,
        )
      : undefined;
  const cancelRequest = () => controller.abort(new CanceledError(null, config));
  config.signal?.addEventListener('abort', cancelRequest);
  const unsubscribe = onDisconnect(() =>
    controller.abort(createNetworkError(config)),
  );

  try {
    return await Promise.race([
      interruption,
      sendThroughFaults({...config, signal}, faults),
    ]);
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener('abort', cancelRequest);
    unsubscribe();
  }
}
