import {useSelector} from 'react-redux';
import {selectIsOnline} from '../store/slices/connection';
import {Button} from './Button';

/** A Button that is disabled while the server is unreachable. Its screen also shows OfflineBanner. */
export function OnlineButton(buttonProps) {
  const isOnline = useSelector(selectIsOnline);
  return <Button {...buttonProps} isDisabled={!isOnline} />;
}
