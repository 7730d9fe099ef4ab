import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies, type Clock } from '../dependencies/appDependencies';
import {
  getAzoresTime,
  MILLISECONDS_PER_MINUTE,
  type AzoresTime,
  type ServiceDate,
} from '../timetable/calendar';

/** Timers do not run in the background, so a return to the foreground also notifies `listener`. */
function subscribeToMinutes(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const elapsedMilliseconds = clock.getEpochMilliseconds() % MILLISECONDS_PER_MINUTE;
    timer = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsedMilliseconds);
  }
  function handleTick() {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') handleTick();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function useClockValue<Value extends string | number>(selectValue: (epochMilliseconds: number) => Value) {
  const { clock } = useDependencies();
  const subscribe = useCallback((listener: () => void) => subscribeToMinutes(clock, listener), [clock]);
  return useSyncExternalStore(subscribe, () => selectValue(clock.getEpochMilliseconds()));
}

/** Re-renders on each minute and on a return to the foreground. The object is stable within a minute. */
export function useAzoresNow(): AzoresTime {
  const epochMinutes = useClockValue((milliseconds) => Math.floor(milliseconds / MILLISECONDS_PER_MINUTE));
  return useMemo(() => getAzoresTime(epochMinutes * MILLISECONDS_PER_MINUTE), [epochMinutes]);
}

/** Re-renders only when the date in the Azores changes. */
export function useAzoresToday(): ServiceDate {
  return useClockValue((milliseconds) => getAzoresTime(milliseconds).date);
}
