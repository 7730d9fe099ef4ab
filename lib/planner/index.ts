export {
  findReturnItineraries,
  isWithinWalk,
  listDayItineraries,
  listDaySummaries,
  selectCatchableReturns,
} from './dayItineraries';
export { findDayTrips, planDayTrip } from './dayTrips';
export { describeItinerary } from './describeItinerary';
export { findItinerary } from './findItinerary';
export { explainMissingStop, MAX_ITINERARY_COUNT, planTrip } from './planTrip';
export { findFallbackItinerary, getTransferRisk } from './transfers';
export * from './types';
export { compareItineraries } from './ranking';
