import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Tagesausflüge',
  subtitle: 'Mit dem Bus hin und zurück, mit mindestens einer Stunde vor Ort',
  backAnyTime: 'Zurück bis …',
  backBy: 'Zurück bis {{time}}',
  clearBackBy: 'Rückkehrzeit entfernen',
  count_one: '{{count}} Ziel',
  count_other: '{{count}} Ziele',
  countFromNow_one: '{{count}} Ziel, ab jetzt',
  countFromNow_other: '{{count}} Ziele, ab jetzt',
  stay: '{{duration}} vor Ort',
  outward: 'Hin',
  lastReturn: 'Letzte Rückfahrt',
  outwardSection: 'Hinfahrt',
  returnSection: 'Letzter Bus zurück',
  openOutward: 'Hinfahrt öffnen',
  openReturn: 'Rückfahrt öffnen',
  allReturns: 'Alle Rückfahrten',
  saveBoth: 'Beide Fahrten merken',
  empty: {
    title: 'Kein Tagesausflug an diesem Tag',
    message: 'Von {{origin}} aus kommst du mit dem Bus nirgends hin und rechtzeitig zurück.',
  },
};
