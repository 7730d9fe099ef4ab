import { useDependencies } from '../dependencies/appDependencies';
import { isDeviceOnAzoresTime } from '../timetable/calendar';

/** False when the device's clock differs from the Azores', so that a screen must name the time zone. */
export function useIsDeviceOnAzoresTime(): boolean {
  return isDeviceOnAzoresTime(useDependencies().clock.getEpochMilliseconds());
}
