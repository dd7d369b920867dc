import { useEffect, useState } from 'react';

function getRemainingS(endTimeMs: number): number {
  return Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1_000));
}

/** The seconds until `endTimeMs`. It reads the clock, because timers pause while the user is in their mail app. */
export function useCountdown(endTimeMs: number): number {
  const [remainingS, setRemainingS] = useState(() => getRemainingS(endTimeMs));

  useEffect(() => {
    const interval = setInterval(() => setRemainingS(getRemainingS(endTimeMs)), 1_000);
    return () => clearInterval(interval);
  }, [endTimeMs]);

  return remainingS;
}
