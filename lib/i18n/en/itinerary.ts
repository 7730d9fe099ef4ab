export const itinerary = {
  estimatedBoarding: 'Estimated time. Be there 5 minutes early.',
  walk: 'Walk about {{distance}}',
  transfer: {
    title: 'Change',
    wait: 'Change · wait {{duration}}',
    tight: 'Change · only {{duration}} to spare',
    tightWarning: 'This relies on an estimated time, so you could miss it.',
    fallback: 'If you miss it, the next connection leaves at {departure} and arrives at {arrival}.',
    noFallback: 'If you miss it, there is no later bus to your destination that day.',
  },
  distantStop: {
    site: 'The stop {{stop}} is {{distance}} from {{place}} in a straight line. Allow time to walk.',
    settlement: 'The stop {{stop}} is {{distance}} from the centre of {{place}} in a straight line.',
  },
  save_one: 'Save trip',
  save_other: 'Save both trips',
  saved: 'Saved',
  savedLabel: 'Saved. Open your saved trips',
  savedToast_one: 'Trip saved',
  savedToast_other: 'Both trips saved',
  share: {
    label: 'Share this trip',
    failed: 'Sharing isn’t available right now',
    bus: 'Bus {{route}} to {{headsign}}',
    legend: 'Azores time. Times with ~ are estimates.',
  },
  driver: {
    title: 'Show the driver',
    leg: 'Bus {{route}}, getting off at {{stop}}',
    translation:
      '“Hello! I would like to get off at this stop, please. Could you tell me when we get there?”',
    previousStops: 'Stops just before yours',
  },
  contact: {
    title: 'Ask the operator',
    none: 'We have no contact for this operator. Ask the driver or a tourist office.',
    failed: 'This phone can’t open {{contact}}',
  },
  withdrawn: {
    title: 'This trip isn’t in the timetable',
    message: 'The timetable may have been updated since it was planned.',
    action: 'Show current buses',
  },
};
