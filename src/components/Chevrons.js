import {useIsRtl} from '../hooks/useIsRtl';
import {ChevronLeftIcon, ChevronRightIcon} from './icons';

export function BackChevron(iconProps) {
  return useIsRtl() ? (
    <ChevronRightIcon {...iconProps} />
  ) : (
    <ChevronLeftIcon {...iconProps} />
  );
}

export function ForwardChevron(iconProps) {
  return useIsRtl() ? (
    <ChevronLeftIcon {...iconProps} />
  ) : (
    <ChevronRightIcon {...iconProps} />
  );
}
