export const dayTrips = {};
