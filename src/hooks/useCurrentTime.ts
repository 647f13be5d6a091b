import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

/** Epoch milliseconds, updated periodically and on returning to the foreground. */
export function useCurrentTime(): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(() => Date.now());
  useEffect(() => {
    const updateTime = (): void => setCurrentTimeMs(Date.now());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);
  return currentTimeMs;
}
