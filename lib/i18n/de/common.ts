import type { Translations } from '../en';

export const common: Translations['common'] = {
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  retry: 'Erneut versuchen',
  clearText: 'Text löschen',
  loading: 'Wird geladen',
  today: 'Heute',
  tomorrow: 'Morgen',
  planTrip: 'Fahrt planen',
  fromTo: '{{origin}} nach {{destination}}',
  azoresTime: 'Azoren-Zeit',
  decimalSeparator: ',',
  tabs: {
    plan: 'Planen',
    routes: 'Linien',
    saved: 'Gemerkt',
    more: 'Mehr',
  },
  dayTypeLabel: 'Tagesart',
  dayType: {
    weekday: 'Werktag',
    saturday: 'Samstag',
    sunday: 'Sonntag',
  },
  dateField: 'Datum: {{date}}',
  timeField: 'Uhrzeit: {{time}}',
  sampleNotice: 'Beispielfahrplan, nicht zum Reisen',
  timeLegend: 'Fette Zeiten sind offiziell. Zeiten mit ~ sind geschätzt.',
  confirmNote: 'Wichtige Fahrten beim Busbetrieb bestätigen lassen',
  validity: {
    title: 'Keine Zeiten für dieses Datum',
    expired: 'Dieser Fahrplan gilt bis {{date}}. Neuere Zeiten liegen noch nicht vor',
    notStarted: 'Dieser Fahrplan gilt ab {{date}}',
    endingSoon: 'Dieser Fahrplan endet bald, am {{date}}',
  },
  duration: {
    hours: '{{count}} Std.',
    minutes: '{{count}} Min.',
  },
  spoken: {
    estimated: 'etwa {{time}}',
    nextDay: '{{time}} am Folgetag',
    previousDay: '{{time}} am Vortag',
    timeRange: 'Abfahrt {{departure}}, Ankunft {{arrival}}',
    hours_one: '{{count}} Stunde',
    hours_other: '{{count}} Stunden',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
  },
  notFound: {
    title: 'Das haben wir nicht gefunden',
    message: 'Der Link ist vielleicht unvollständig, oder der Fahrplan hat sich inzwischen geändert.',
  },
  recovery: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht konnte nicht angezeigt werden. Deine Fahrpläne und gemerkten Fahrten sind sicher.',
    action: 'Neu starten',
  },
};
