import type { Translations } from '../en';

export const stop: Translations['stop'] = {
  subtitle: 'Haltestelle auf {{island}}',
  planFrom: 'Als Start',
  planTo: 'Als Ziel',
  dayTrips: 'Ausflüge ab hier',
  departuresToday: 'Abfahrten heute',
  holiday: 'Feiertag: {{name}}',
  showEarlier_one: '{{count}} frühere anzeigen',
  showEarlier_other: '{{count}} frühere anzeigen',
  noDateOfType: 'Dieser Fahrplan enthält keinen weiteren solchen Tag',
  departure: {
    route: 'Linie {{route}} nach {{headsign}}',
    now: 'Jetzt',
    countdown: 'in {{duration}}',
    last: 'Letzter Bus',
    afterMidnight: 'Nach Mitternacht',
    nightService: 'Nachtfahrt vom {{weekday}}',
    hint: 'Zeigt den Fahrplan der Linie',
  },
  empty: {
    today: 'Heute fährt kein Bus mehr',
    date: 'An diesem Tag fährt hier kein Bus ab',
    next: 'Der nächste Bus fährt am {{date}}, um {time}: Linie {{route}} nach {{headsign}}.',
    noneLater: 'Dieser Fahrplan enthält keine spätere Abfahrt an dieser Haltestelle.',
  },
};
