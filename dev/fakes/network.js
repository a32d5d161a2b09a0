import {createEmitter} from './emitter';
import {createNetworkError, FAULT_HANDLERS, matchesRequest} from './httpFaults';
import {sendRequest} from './httpRequest';

function describeRequest({method, url, params, data}) {
  return {
    method: method.toUpperCase(),
    url,
    params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    status: 'pending',
  };
}

export function createFakeNetwork({activityLog}) {
  const connectionChanges = createEmitter();
  const disconnections = createEmitter();
  const activeFaults = new Set();
  let isConnected = true;

  async function transmitRequest(config) {
    if (!isConnected) {
      throw createNetworkError(config);
    }
    const faults = [...activeFaults].filter(
      fault => fault.count > 0 && matchesRequest(fault, config),
    );
    for (const fault of faults) {
      fault.count -= 1;
    }
    return sendRequest(config, {
      faults,
      onDisconnect: disconnections.subscribe,
    });
  }

  async function httpAdapter(config) {
    const request = describeRequest(config);
    activityLog.addEntry('request', request);
    try {
      const response = await transmitRequest(config);
      request.status = response.status;
      return response;
    } catch (error) {
      request.status = error.response?.status ?? error.code;
      throw error;
    } finally {
      activityLog.addEntry('response', request);
    }
  }

  /**
   * @param {import('./httpFaults').HttpFault} options
   * @returns {() => void} Removes the fault.
   */
  function addFault(options) {
    if (!(options.type in FAULT_HANDLERS)) {
      const types = Object.keys(FAULT_HANDLERS).join(', ');
      throw new Error(
        `Fault type is "${options.type}"; expected one of ${types}`,
      );
    }
    const fault = {count: Infinity, ...options};
    fault.removal = new Promise(resolve => {
      fault.remove = () => {
        activeFaults.delete(fault);
        resolve();
      };
    });
    activeFaults.add(fault);
    return fault.remove;
  }

  return {
    httpAdapter,
    network: {
      onConnectionChange(listener) {
        listener(isConnected);
        return connectionChanges.subscribe(listener);
      },
      refreshConnection: async () => connectionChanges.emit(isConnected),
    },
    controls: {
      addFault,
      clearFaults: () => activeFaults.forEach(fault => fault.remove()),
      dropConnections: disconnections.emit,
      setOffline(isOffline) {
        isConnected = !isOffline;
        connectionChanges.emit(isConnected);
        if (isOffline) {
          disconnections.emit();
        }
      },
      /** `status` is 'pending', an HTTP status or an axios error code. */
      getRequests: (filter = {}) =>
        activityLog
          .getEntries('request')
          .filter(request => matchesRequest(filter, request)),
    },
  };
}
