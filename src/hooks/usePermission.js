import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../services/useServices';
import {useIsScreenActive} from './useIsScreenActive';

/**
 * Tracks a permission. `status` is null until it is known.
 *
 * @param {import('../services/types').PermissionName} name
 */
export function usePermission(name, {shouldPrompt = false} = {}) {
  const {permissions} = useServices();
  const [status, setStatus] = useState(null);
  const isScreenActive = useIsScreenActive();
  const isPrompting = shouldPrompt && status === null;

  const requestPermission = useCallback(
    async () => setStatus(await permissions.requestPermission(name)),
    [permissions, name],
  );

  useEffect(() => {
    if (isPrompting) {
      requestPermission();
    }
  }, [isPrompting, requestPermission]);

  // The user may have been in Settings. An Android check reports a blocked
  // permission as "denied", so "blocked" is kept in that case.
  useEffect(() => {
    if (isScreenActive && !isPrompting) {
      permissions
        .checkPermission(name)
        .then(checked =>
          setStatus(current =>
            current === 'blocked' && checked === 'denied' ? current : checked,
          ),
        );
    }
  }, [isScreenActive, isPrompting, permissions, name]);

  return {
    status,
    isRefused: status === 'denied' || status === 'blocked',
    requestAccess:
      status === 'blocked' ? permissions.openSettings : requestPermission,
  };
}
