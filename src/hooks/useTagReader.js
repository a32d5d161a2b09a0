import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../services/useServices';
import {useIsScreenActive} from './useIsScreenActive';

/**
 * Reads one tag per attempt while the screen is active, and releases the reader otherwise.
 *
 * @returns {{status: 'reading' | 'read' | 'cancelled' | 'timeout' | 'unreadable' | 'disabled' | 'unsupported', restartReading: () => void}}
 */
export function useTagReader({prompt, onTagRead}) {
  const {nfc} = useServices();
  const isScreenActive = useIsScreenActive();
  const [attemptCount, setAttemptCount] = useState(0);
  const [status, setStatus] = useState('reading');
  const reportTag = useEffectEvent(onTagRead);

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;

    async function readTag() {
      setStatus('reading');
      const availability = await nfc.getAvailability();
      const result =
        availability === 'available'
          ? await nfc.readTag({prompt, signal})
          : {status: availability};
      if (signal.aborted) {
        return;
      }
      setStatus(result.status);
      if (result.status === 'read') {
        reportTag(result.tagId);
      }
    }

    if (isScreenActive) {
      readTag();
    }
    return () => abortController.abort();
  }, [nfc, prompt, isScreenActive, attemptCount]);

  return {status, restartReading: () => setAttemptCount(count => count + 1)};
}
