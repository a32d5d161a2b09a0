import {useIsScreenActive} from '../../hooks/useIsScreenActive';

const POLLING_INTERVAL_MS = 10000;

/** Returns query options that keep a list current while its screen is in view. */
export function usePollingOptions() {
  return {pollingInterval: useIsScreenActive() ? POLLING_INTERVAL_MS : 0};
}
