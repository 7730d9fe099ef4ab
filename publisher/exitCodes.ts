/** The input was read and refused. */
export const EXIT_REFUSED = 1;
/** The command's arguments are invalid. */
export const EXIT_USAGE = 2;
