import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useIsForeground} from '../hooks/useIsForeground';
import {refuseEntry} from '../store/slices/queue';
import {handleBackground, handleForeground} from '../store/thunks/lifecycle';
import {describeError} from '../utils/describeError';
import {joinDetails} from '../utils/format';
import {showFailureToast} from '../utils/toasts';

function showRefusal({payload: {entry, error}}) {
  showFailureToast(
    joinDetails(entry.context.entityName, entry.context.trapLabel),
    describeError(error).message,
  );
}

/** Syncs after sign-in and on each return to the foreground, and shows the server's refusals. */
export function useSessionSync(userId) {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    dispatch(isForeground ? handleForeground() : handleBackground());
  }, [dispatch, isForeground, userId]);

  useEffect(
    () =>
      dispatch(addListener({actionCreator: refuseEntry, effect: showRefusal})),
    [dispatch],
  );
}
