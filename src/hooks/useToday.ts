import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '../domain/dates';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local date, for display. A change reads `context.today`, which is exact. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(clock.getNow()));
}
