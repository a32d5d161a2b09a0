import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useIsForeground} from '../hooks/useIsForeground';
import {ClockContext} from '../hooks/useNow';
import {selectClockOffset} from '../store/slices/connection';

const TICK_INTERVAL_MS = 60000;

/** Gives every screen the same time, so that selectors which take it stay memoized. */
export function ClockProvider({children}) {
  const [phoneTime, setPhoneTime] = useState(Date.now);
  const clockOffset = useSelector(selectClockOffset);
  const isForeground = useIsForeground();

  useEffect(() => {
    const updateTime = () => setPhoneTime(Date.now());
    updateTime();
    const timerId = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isForeground, clockOffset]);

  return (
    <ClockContext value={phoneTime + clockOffset}>{children}</ClockContext>
  );
}
