import type { Translations } from '../en';

export const itinerary: Translations['itinerary'] = {
  estimatedBoarding: 'Geschätzte Zeit. Sei 5 Minuten früher da.',
  walk: 'Etwa {{distance}} zu Fuß',
  transfer: {
    title: 'Umsteigen',
    wait: 'Umsteigen · {{duration}} warten',
    tight: 'Umsteigen · nur {{duration}} Zeit',
    tightWarning: 'Die Zeit ist geschätzt, du könntest den Anschluss verpassen.',
    fallback: 'Verpasst du den Anschluss, geht es um {departure} weiter, Ankunft {arrival}.',
    noFallback: 'Verpasst du den Anschluss, fährt an diesem Tag kein Bus mehr zu deinem Ziel.',
  },
  distantStop: {
    site: 'Die Haltestelle {{stop}} liegt {{distance}} Luftlinie von {{place}} entfernt. Plane den Fußweg ein.',
    settlement: '{{place}}: Die Haltestelle {{stop}} liegt {{distance}} Luftlinie vom Zentrum entfernt.',
  },
  save_one: 'Fahrt merken',
  save_other: 'Beide Fahrten merken',
  saved: 'Gemerkt',
  savedLabel: 'Gemerkt. Deine Fahrten öffnen',
  savedToast_one: 'Fahrt gemerkt',
  savedToast_other: 'Beide Fahrten gemerkt',
  share: {
    label: 'Diese Fahrt teilen',
    failed: 'Teilen ist gerade nicht möglich',
    bus: 'Bus {{route}} nach {{headsign}}',
    legend: 'Azoren-Zeit. Zeiten mit ~ sind geschätzt.',
  },
  driver: {
    title: 'Dem Fahrer zeigen',
    leg: 'Bus {{route}}, Ausstieg: {{stop}}',
    translation:
      '„Guten Tag! Ich möchte bitte an dieser Haltestelle aussteigen. Können Sie mir Bescheid sagen, wenn wir da sind?“',
    previousStops: 'Haltestellen vor dem Ausstieg',
  },
  contact: {
    title: 'Beim Betreiber nachfragen',
    none: 'Für diesen Betreiber haben wir keine Kontaktdaten. Frag im Bus oder in der Touristeninfo.',
    failed: 'Dieses Handy kann {{contact}} nicht öffnen',
  },
  withdrawn: {
    title: 'Diese Fahrt steht nicht im Fahrplan',
    message: 'Der Fahrplan wurde vielleicht inzwischen aktualisiert.',
    action: 'Aktuelle Busse anzeigen',
  },
};
