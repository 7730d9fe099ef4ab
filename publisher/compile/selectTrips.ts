import type { Service } from '../../lib/timetable/datasetSchema';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceTrip } from '../source/sourceModel';
import { getStatedTimes } from './stopTimes';

/** Equal for services that run on the same dates by the same rule, whatever their ids. */
function getServiceSignature({ dayType, operatingWeekdays, startDate, endDate, exceptions }: Service) {
  const exceptionDates = exceptions.map(({ date, added }) => [date, added]);
  return JSON.stringify([dayType, operatingWeekdays, startDate, endDate, exceptionDates]);
}

function getTripSignature({ routeId, directionId, headsign, calls }: SourceTrip): string {
  const callValues = calls.map((call) => {
    const times = getStatedTimes(call);
    const flags = [call.isApproximate, call.pickupAllowed, call.dropOffAllowed].map(Number).join('');
    return [call.stopId, times?.arrivalSeconds, times?.departureSeconds, flags];
  });
  return JSON.stringify([routeId, directionId, headsign, callValues]);
}

export interface SelectedTrip {
  trip: SourceTrip;
  /** One per day type on which the trip is published. Not empty. */
  services: Service[];
}

/** Drops and reports the trips that nobody can ride, and exact duplicates of an earlier trip. */
export function selectTrips(
  trips: SourceTrip[],
  servicesByCalendarId: ReadonlyMap<string, Service[]>,
  diagnostics: Diagnostics,
): SelectedTrip[] {
  const signatureByService = new Map(
    [...servicesByCalendarId.values()].flat().map((service) => [service, getServiceSignature(service)]),
  );
  const serviceSignaturesByTrip = new Map<string, Set<string | undefined>>();
  return trips.flatMap((trip) => {
    const calendarServices = servicesByCalendarId.get(trip.calendarId) ?? [];
    if (trip.calls.length < 2) {
      diagnostics.addWarning(trip.location, 'Dropped a trip with fewer than two calls', trip.id);
      return [];
    }
    if (calendarServices.length === 0) {
      diagnostics.addWarning(trip.location, 'Dropped a trip that never runs in the validity window', trip.id);
      return [];
    }

    const tripSignature = getTripSignature(trip);
    const seenSignatures = serviceSignaturesByTrip.get(tripSignature) ?? new Set();
    serviceSignaturesByTrip.set(tripSignature, seenSignatures);
    const services = calendarServices.filter(
      (service) => !seenSignatures.has(signatureByService.get(service)),
    );
    services.forEach((service) => seenSignatures.add(signatureByService.get(service)));
    if (services.length < calendarServices.length) {
      diagnostics.addNote(trip.location, 'Dropped an exact duplicate of an earlier trip', trip.id);
    }
    return services.length === 0 ? [] : { trip, services };
  });
}
