import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useIsScreenActive} from './useIsScreenActive';
import {usePermission} from './usePermission';

/** Asks for the camera. `viewProps` releases it on blur and in the background, and reports its failure. */
export function useCameraAccess() {
  const permission = usePermission('camera', {shouldPrompt: true});
  const isActive = useIsScreenActive();
  const [hasFailed, setHasFailed] = useState(false);
  const isGranted = permission.status === 'granted';
  return {
    permission,
    isGranted,
    isUnavailable: hasFailed || (permission.status !== null && !isGranted),
    clearFailure: () => setHasFailed(false),
    viewProps: {
      isActive,
      onError: () => setHasFailed(true),
      style: StyleSheet.absoluteFill,
    },
  };
}
