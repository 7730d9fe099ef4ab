/** Defined by tests/setup/environment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Sets the phone's IANA time zone until the next call or the end of the test file. */
export function setDeviceTimeZone(timeZone = 'Atlantic/Azores'): void {
  setProcessTimeZone(timeZone);
}
