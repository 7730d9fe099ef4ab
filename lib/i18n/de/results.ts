import type { Translations } from '../en';

export const results: Translations['results'] = {
  when: {
    departAfter: 'Abfahrt ab {{time}}',
    arriveBy: 'Ankunft bis {{time}}',
    allDay: 'ganzer Tag',
  },
  direct: 'Direkt',
  walkOnly: 'Zu Fuß',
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
    lastAfterWalk: 'Bis {time} los zum letzten Bus zurück',
    arrival: 'Ankunft in {{origin}} um {arrival}.',
    previous: 'Der Bus davor fährt um {previous}.',
    stay: 'So hast du bis zu {{duration}} in {{destination}}.',
    none: 'Kein Bus zurück',
    noneOnDate:
      'An diesem Tag fährt kein Bus nach {{origin}} zurück. Plane eine Übernachtung oder einen anderen Rückweg.',
    noneAfterArrival:
      'Nach deiner Ankunft fährt kein Bus mehr nach {{origin}}. Plane eine Übernachtung oder einen anderen Rückweg.',
  },
  empty: {
    noneOnDate: 'An diesem Tag verbindet kein Bus diese Orte',
    noneLater: 'An diesem Tag fährt kein Bus mehr',
    noneEarlier: 'So früh kommt kein Bus an',
    noService: 'Der Fahrplan für {{island}} hat an diesem Tag keine Busse.',
    lastBus: 'Der letzte Bus des Tages fährt um {closest}.',
    firstBus: 'Der erste Bus des Tages kommt um {closest} an.',
    nextBus: 'Der nächste Bus fährt am {{date}} um {next}.',
    nextDayBus: 'Am {{date}} fährt der erste Bus um {next}.',
    noNextBus: 'Dieser Fahrplan hat an keinem späteren Tag eine Verbindung.',
    nextDay: 'Nächsten Tag versuchen',
    pickDayType: 'Andere Tagesart wählen',
    showDate: '{{date}} zeigen',
    showWholeDay: 'Ganzen Tag zeigen',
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
  showToday: 'Heute zeigen',
  openUpdates: 'Fahrplanstand ansehen',
  changePlaces: 'Orte ändern',
  noStop: {
    title: 'Keine Haltestelle in Gehweite von {{name}}',
    approximateTitle: 'Kein bekannter Fußweg zu {{name}}',
    message: 'Die nächste Haltestelle ist {{stop}}, {{distance}} Luftlinie entfernt.',
    approximateMessage:
      'Wir kennen die Lage nur ungefähr. Die nächste Haltestelle ist {{stop}}, etwa {{distance}} Luftlinie entfernt.',
    origin: 'Ab {{stop}} planen',
    destination: 'Bis {{stop}} planen',
  },
};
