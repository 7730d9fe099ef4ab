import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Tagesausflüge',
  subtitle: 'Mit dem Bus hin und zurück, mit mindestens einer Stunde vor Ort',
  backAnyTime: 'Zurück bis …',
  backBy: 'Zurück bis {{time}}',
  clearBackBy: 'Rückkehrzeit entfernen',
  kind: {
    town: 'Städte',
    sight: 'Ausflugsziele',
    village: 'Dörfer',
  },
  fromNow: 'Abfahrt ab jetzt',
  stay: '{{duration}} vor Ort',
  outward: 'Hin um {outward}',
  lastReturn: 'zuletzt zurück um {return}',
  outwardSection: 'Hinfahrt',
  returnSection: 'Letzter Bus zurück',
  returnBySection: 'Letzter Bus für Rückkehr bis {{time}}',
  allReturns: 'Alle Rückfahrten',
  empty: {
    title: 'Kein Tagesausflug an diesem Tag',
    message: 'Von {{origin}} aus kommst du mit dem Bus nirgends hin und rechtzeitig zurück.',
  },
};
