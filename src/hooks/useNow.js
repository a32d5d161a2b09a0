import {createContext, useContext} from 'react';
import {toCalendarDate} from '../utils/dates';

export const ClockContext = createContext(null);

/** Returns epoch milliseconds, corrected by the server's clock and updated each minute. */
export function useNow() {
  return useContext(ClockContext);
}

/** Returns the phone's local day as YYYY-MM-DD. */
export function useToday() {
  return toCalendarDate(useNow());
}
