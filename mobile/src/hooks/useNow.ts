import { getBusinessDay } from '@muselet/domain';
import { useEffect, useState } from 'react';
import { useShop, useShopRuntime } from '../context/ShopContext';

const TICK_INTERVAL_MS = 30_000;

/** Returns the server-corrected time, updated twice a minute. */
export function useNow(): string {
  const { clock } = useShopRuntime();
  const [now, setNow] = useState(() => clock.getTimestamp());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTimestamp()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

/** Returns the current business day. */
export function useToday(): string {
  return getBusinessDay(useNow(), useShop().timeZone);
}
