import type { Translations } from '../en';

export const stop: Translations['stop'] = {
  subtitle: 'Haltestelle auf {{island}}',
  viewOnMap: 'Auf der Karte ansehen',
  planFrom: 'Als Start',
  planTo: 'Als Ziel',
  dayTrips: 'Ausflüge ab hier',
  departuresToday: 'Abfahrten heute',
  holiday: 'Feiertag: {{name}}',
  showEarlier_one: '{{count}} frühere zeigen',
  showEarlier_other: '{{count}} frühere zeigen',
  showDate: '{{date}} anzeigen',
  noDateOfType: 'Dieser Fahrplan enthält keinen weiteren solchen Tag',
  departure: {
    route: 'Linie {{route}} nach {{headsign}}',
    headsign: 'nach {{headsign}}',
    now: 'Jetzt',
    countdown: 'in {{duration}}',
    departed: 'Abgefahren',
    last: 'Letzter Bus',
    afterMidnight: 'Nach Mitternacht',
    nightService: 'Nachtfahrt von {{weekday}}',
    hint: 'Zeigt den Fahrplan der Linie',
  },
  empty: {
    today: 'Heute fährt kein Bus mehr',
    date: 'An diesem Tag fährt hier kein Bus ab',
    next: 'Der nächste Bus fährt am {{date}} um {time}, Linie {{route}} nach {{headsign}}.',
    noneLater: 'Dieser Fahrplan enthält keine spätere Abfahrt an dieser Haltestelle.',
  },
};
