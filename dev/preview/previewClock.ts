import type { Clock } from '../../lib/dependencies/appDependencies';

/** The `localStorage` key of an ISO 8601 instant at which the preview's clock stands still. */
export const FIXED_TIME_KEY = 'preview/fixedTime';

/** Only the app's clock is fixed. `Date` keeps running, because animations depend on it. */
export const previewClock: Clock = {
  getEpochMilliseconds() {
    const fixedTime = localStorage.getItem(FIXED_TIME_KEY);
    return fixedTime ? Date.parse(fixedTime) : Date.now();
  },
};
