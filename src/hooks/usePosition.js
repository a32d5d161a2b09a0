import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../services/useServices';
import {useIsScreenActive} from './useIsScreenActive';
import {usePermission} from './usePermission';

/** Reads the position each time that the screen becomes active. `position` is null without a fix. */
export function usePosition(permissionOptions) {
  const {location} = useServices();
  const permission = usePermission('location', permissionOptions);
  const [position, setPosition] = useState(null);
  const canRead = useIsScreenActive() && permission.status === 'granted';

  const refreshPosition = useCallback(async () => {
    const fix = await location.getPosition();
    setPosition(previous => fix ?? previous);
    return fix;
  }, [location]);

  useEffect(() => {
    if (canRead) {
      refreshPosition();
    }
  }, [canRead, refreshPosition]);

  return {position, permission, refreshPosition};
}
