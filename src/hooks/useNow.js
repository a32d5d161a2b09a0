import {createContext, useContext, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectClockOffset} from '../store/slices/connection';
import {toCalendarDate} from '../utils/dates';
import {useIsForeground} from './useIsForeground';

const TICK_INTERVAL_MS = 60000;

const ClockContext = createContext(null);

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

/** Returns epoch milliseconds, corrected by the server's clock and updated each minute. */
export function useNow() {
  return useContext(ClockContext);
}

/** Returns the phone's local day as YYYY-MM-DD. */
export function useToday() {
  return toCalendarDate(useNow());
}
