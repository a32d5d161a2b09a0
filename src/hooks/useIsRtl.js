import {useServices} from '../services/useServices';

export function useIsRtl() {
  return useServices().locale.isRtlLayout();
}
