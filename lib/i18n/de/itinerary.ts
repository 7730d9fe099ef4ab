import type { Translations } from '../en';

export const itinerary: Translations['itinerary'] = {
  headsign: 'nach {{headsign}}',
  estimatedBoarding: 'Geschätzte Zeit. Sei 5 Minuten früher da.',
  walk: 'Etwa {{distance}} zu Fuß',
  transfer: {
    title: 'Umsteigen',
    wait: 'Umsteigen · {{duration}} warten',
    tight: 'Umsteigen · nur {{duration}} Zeit',
    tightWarning: 'Das beruht auf einer geschätzten Zeit, du könntest den Bus verpassen.',
    fallback: 'Wenn du ihn verpasst, geht es um {departure} weiter, Ankunft {arrival}.',
    noFallback: 'Wenn du ihn verpasst, fährt an dem Tag kein Bus mehr zu deinem Ziel.',
  },
  distantStop: {
    site: 'Die Haltestelle {{stop}} liegt {{distance}} Luftlinie von {{place}} entfernt. Plane den Fußweg ein.',
    settlement: 'Die Haltestelle {{stop}} liegt {{distance}} Luftlinie vom Zentrum von {{place}} entfernt.',
  },
  viewOnMap: 'Auf der Karte',
  save_one: 'Fahrt merken',
  save_other: 'Beide Fahrten merken',
  saved: 'Gemerkt',
  savedLabel: 'Gemerkt. Gemerkte Fahrten öffnen',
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
    leg: 'Bus {{route}}, Ausstieg in {{stop}}',
    translation:
      '„Guten Tag! Ich möchte bitte an dieser Haltestelle aussteigen. Können Sie mir Bescheid sagen, wenn wir da sind?“',
    previousStops: 'Haltestellen vor deiner',
  },
  contact: {
    title: 'Beim Busbetrieb nachfragen',
    none: 'Für diesen Betrieb kennen wir keinen Kontakt. Frag den Fahrer oder die Touristeninformation.',
    failed: 'Dieses Handy kann {{contact}} nicht öffnen',
  },
  withdrawn: {
    title: 'Diese Fahrt steht nicht im Fahrplan',
    message: 'Der Fahrplan wurde vielleicht inzwischen aktualisiert.',
    action: 'Aktuelle Busse zeigen',
  },
};
