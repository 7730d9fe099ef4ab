import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Tagesausflüge',
  subtitle: 'Hin und zurück, mindestens eine Stunde vor Ort',
  subtitleToday: 'Hin und zurück, heute noch möglich',
  backAnyTime: 'Zurück bis …',
  backBy: 'Zurück bis {{time}}',
  clearBackBy: 'Rückkehrzeit entfernen',
  kind: {
    town: 'Städte',
    sight: 'Ausflugsziele',
    village: 'Dörfer',
  },
  stay: '{{duration}} vor Ort',
  outward: 'Hinfahrt',
  lastReturn: 'Letzte Rückfahrt',
  outwardSection: 'Hinfahrt',
  returnSection: 'Letzte Rückfahrt',
  returnBySection: 'Letzte Rückfahrt mit Ankunft bis {{time}}',
  allReturns: 'Alle Rückfahrten',
  empty: {
    title: 'Kein Ausflug an diesem Tag',
    message: 'Ab {{origin}} gibt es kein Ziel, von dem du mit dem Bus rechtzeitig zurückkommst.',
  },
};
