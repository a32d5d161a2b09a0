import {createEmitter} from './emitter';

export function createFakeNfc({activityLog}) {
  const readResults = createEmitter();
  let currentAvailability = 'available';
  let pendingResult = null;

  /** Ends the read in progress with `result`, or else the next read. */
  function deliverResult(result) {
    if (readResults.hasListeners()) {
      readResults.emit(result);
    } else {
      pendingResult = result;
    }
  }

  function waitForResult(signal) {
    return new Promise(resolve => {
      const unsubscribe = readResults.subscribe(finishRead);
      function finishRead(result) {
        unsubscribe();
        resolve(result);
      }
      signal.addEventListener('abort', () => finishRead({status: 'cancelled'}));
    });
  }

  return {
    nfc: {
      getAvailability: async () => currentAvailability,
      async readTag({signal}) {
        if (signal.aborted) {
          return {status: 'cancelled'};
        }
        if (currentAvailability !== 'available') {
          return {status: 'unreadable'};
        }
        const result = pendingResult ?? waitForResult(signal);
        pendingResult = null;
        return result;
      },
      openSettings: async () =>
        activityLog.addEntry('link', {type: 'nfcSettings'}),
    },
    controls: {
      holdTag: tagId => deliverResult({status: 'read', tagId}),
      /** @param {'cancelled' | 'timeout' | 'unreadable'} status */
      failRead: status => deliverResult({status}),
      isReading: readResults.hasListeners,
      setAvailability(availability) {
        currentAvailability = availability;
      },
    },
  };
}
