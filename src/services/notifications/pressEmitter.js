/** Emits notification presses, buffering the latest while there is no listener. */
export function createPressEmitter() {
  const listeners = new Set();
  let bufferedId = null;

  function emitPress(notificationId) {
    bufferedId = listeners.size === 0 ? notificationId : null;
    listeners.forEach(listener => listener(notificationId));
  }

  function addListener(listener) {
    listeners.add(listener);
    if (bufferedId !== null) {
      emitPress(bufferedId);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return {emitPress, addListener};
}
