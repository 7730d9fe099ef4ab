import type { Translations } from '../en';

export const results: Translations['results'] = {
  when: {
    departAfter: 'Abfahrt ab {{time}}',
    arriveBy: 'Ankunft bis {{time}}',
    allDay: 'ganzer Tag',
  },
  direct: 'Direkt',
  transferCount_one: '{{count}} Umstieg',
  transferCount_other: '{{count}} Umstiege',
  spokenRoute: 'Bus {{route}}',
  badge: {
    next: 'Nächster',
    departed: 'Abgefahren',
    latest: 'Späteste Abfahrt',
    estimated: 'Geschätzt',
    noReturn: 'Kein Bus zurück',
  },
  earlier: 'Früher',
  later: 'Später',
  dayMarkerLegend: '⁺¹ ist der Folgetag, ⁻¹ der Vortag.',
  week: {
    label: 'Tage',
    none: 'Keiner',
    spokenNone: 'kein Bus',
    count_one: '{{count}} Bus',
    count_other: '{{count}} Busse',
    holiday: '{{date}} ist ein Feiertag: {{holiday}}',
  },
  return: {
    eyebrow: 'Rückfahrt',
    last: 'Letzter Bus zurück um {time}',
    departed: 'Der letzte Bus zurück fuhr um {time}',
    noneLeft: 'An diesem Tag fährt kein Bus mehr nach {{origin}}.',
    beforeArrival: 'So früh kannst du nicht dort sein.',
    walk: 'Plane {{duration}} Fußweg zur Haltestelle ein.',
    indirect: 'Dauer: {{duration}}, {{transfers}}.',
    lastDirect: 'Der letzte direkte Bus fährt um {direct}.',
    arrival: 'Ankunft in {{origin}} um {arrival}.',
    previous: 'Der Bus davor fährt um {previous}.',
    stay: 'So hast du bis zu {{duration}} in {{destination}}.',
    noneOnDate:
      'An diesem Tag fährt kein Bus nach {{origin}} zurück. Plane eine Übernachtung oder einen anderen Rückweg.',
    noneAfterArrival:
      'Nach deiner Ankunft fährt kein Bus mehr nach {{origin}}. Plane eine Übernachtung oder einen anderen Rückweg.',
  },
  empty: {
    noneOnDate: 'An diesem Tag verbindet kein Bus diese Orte',
    noneLater: 'An diesem Tag fährt kein Bus mehr',
    noneEarlier: 'So früh kommt kein Bus an',
    noService: 'Laut Fahrplan fährt auf {{island}} an diesem Tag kein Bus.',
    lastBus: 'Letzter Bus des Tages: {closest}.',
    firstBus: 'Der erste Bus des Tages kommt um {closest} an.',
    nextBus: 'Der nächste Bus fährt am {{date}}, um {next}.',
    nextDayBus: 'Am {{date}}, fährt der erste Bus um {next}.',
    noNextBus: 'Dieser Fahrplan hat an keinem späteren Tag eine Verbindung.',
    nextDay: 'Nächsten Tag anzeigen',
    pickDayType: 'Andere Tagesart wählen',
    showWholeDay: 'Ganzen Tag anzeigen',
    noDateOfType: 'Keiner mehr in diesem Fahrplan',
  },
  differentIslands: {
    title: 'Zwei verschiedene Inseln',
    message:
      'Diese Orte liegen auf verschiedenen Inseln; Fähren und Flüge zwischen den Inseln sind nicht enthalten.',
  },
  samePlace: {
    title: 'Du bist schon da',
    message: 'Start und Ziel sind derselbe Ort.',
  },
  changePlaces: 'Orte ändern',
  noStop: {
    title: '{{name}}: keine bekannte Haltestelle in Gehweite',
    approximateTitle: '{{name}}: kein Fußweg bekannt',
    message: 'Die nächste Haltestelle ist {{stop}}, {{distance}} Luftlinie entfernt.',
    approximateMessage:
      'Wir kennen die Lage nur ungefähr. Die nächste Haltestelle ist {{stop}}, etwa {{distance}} Luftlinie entfernt.',
    origin: 'Ab {{stop}} planen',
    destination: 'Bis {{stop}} planen',
  },
};
