import {useRef, useState} from 'react';

/**
 * Runs an async action for a control. A call made while the action is running
 * is ignored, even before the next render.
 */
export function useAsyncAction(action, {onError} = {}) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (thrown) {
      if (!thrown.code) {
        console.error('An action failed without an error code', thrown);
      }
      setError(thrown);
      onError?.(thrown);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning, error};
}
