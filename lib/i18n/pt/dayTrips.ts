import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Passeios de um dia',
  subtitle: 'Ida e volta, com pelo menos uma hora no local',
  subtitleToday: 'Aonde ainda pode ir e voltar hoje',
  backAnyTime: 'Voltar até…',
  backBy: 'Voltar até às {{time}}',
  clearBackBy: 'Remover a hora de regresso',
  kind: {
    town: 'Vilas e cidades',
    sight: 'A visitar',
    village: 'Freguesias',
  },
  stay: '{{duration}} no local',
  outward: 'Ida',
  lastReturn: 'Último regresso',
  outwardSection: 'Ida',
  returnSection: 'Último regresso',
  returnBySection: 'Último autocarro para voltar até às {{time}}',
  allReturns: 'Todos os regressos',
  empty: {
    title: 'Nenhum passeio neste dia',
    message: 'A partir de {{origin}}, não é possível ir e voltar a tempo de autocarro.',
  },
};
