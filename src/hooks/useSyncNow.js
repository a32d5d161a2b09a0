import {useDispatch} from 'react-redux';
import {syncNow} from '../store/thunks/lifecycle';
import {useAsyncAction} from './useAsyncAction';

/** The action behind pull to refresh, "Try again" and "Sync now". */
export function useSyncNow() {
  const dispatch = useDispatch();
  return useAsyncAction(() => dispatch(syncNow()));
}
