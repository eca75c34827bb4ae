import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { dateOf, type CalendarDate } from '@/libs/dates/calendar';

const CHECK_EVERY_MS = 60_000;

const readToday = (): CalendarDate => dateOf(new Date());
const TodayContext = createContext<CalendarDate>(readToday());

/** Keeps day counts right past midnight, and in an app that was left open for a week. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const [today, setToday] = useState(readToday);
  useEffect(() => {
    const refresh = (): void => setToday(readToday());
    const timer = setInterval(refresh, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return use(TodayContext);
}
