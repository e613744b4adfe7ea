import { dayOf, MINUTE_MS, type Day } from '@airtest/domain';
import { useEffect, useState } from 'react';

/** A tablet is left on overnight, and must not wake up on yesterday's diary. */
export function useToday(): Day {
  const [today, setToday] = useState(() => dayOf(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setToday(dayOf(new Date())), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);
  return today;
}
