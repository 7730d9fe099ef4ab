import type { Translations } from '../en';

export const dayTrips: Translations['dayTrips'] = {
  title: 'Passeios de um dia',
  subtitle: 'Ida e volta de autocarro, com pelo menos uma hora no local',
  backAnyTime: 'Voltar até…',
  backBy: 'Voltar até às {{time}}',
  clearBackBy: 'Remover a hora de regresso',
  count_one: '{{count}} local',
  count_other: '{{count}} locais',
  countFromNow_one: '{{count}} local, a partir de agora',
  countFromNow_other: '{{count}} locais, a partir de agora',
  stay: '{{duration}} no local',
  outward: 'Ida',
  lastReturn: 'Último regresso',
  outwardSection: 'Ida',
  returnSection: 'Último regresso',
  openOutward: 'Abrir a viagem de ida',
  openReturn: 'Abrir a viagem de regresso',
  allReturns: 'Todos os regressos',
  saveBoth: 'Guardar as duas viagens',
  empty: {
    title: 'Nenhum passeio neste dia',
    message: 'A partir de {{origin}}, não há local onde possa ir de autocarro e voltar a tempo.',
  },
};
