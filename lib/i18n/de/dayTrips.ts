import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Tagesausflüge',
  subtitle: 'Hin und zurück, mindestens eine Stunde vor Ort',
  subtitleToday: 'Wohin du heute noch hin- und zurückkommst',
  backAnyTime: 'Zurück bis…',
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
  returnSection: 'Letzter Bus zurück',
  returnBySection: 'Letzter Bus für Rückkehr bis {{time}}',
  allReturns: 'Alle Rückfahrten',
  empty: {
    title: 'Kein Tagesausflug an diesem Tag',
    message: 'Von {{origin}} aus kommst du mit dem Bus nirgends hin und rechtzeitig zurück.',
  },
};
