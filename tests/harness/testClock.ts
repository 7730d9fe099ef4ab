export const TEST_DATE = '2027-01-12';

/** Tuesday at 09:30 in the Azores, where January is UTC-1. */
export const TEST_TIME = `${TEST_DATE}T09:30:00-01:00`;
