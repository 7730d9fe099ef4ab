/** The search has one round for each bus. */
export const MAX_BUS_COUNT = 3;
export const MIN_TRANSFER_MINUTES = 3;

/** Earlier and later than every time in a network and its mirror. */
export const MIN_MINUTES = -10_000;
export const MAX_MINUTES = 10_000;
