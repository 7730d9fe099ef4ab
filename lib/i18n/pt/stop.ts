import type { Translations } from '../en';

export const stop: Translations['stop'] = {
  subtitle: 'Paragem · {{island}}',
  planFrom: 'Partir daqui',
  planTo: 'Chegar aqui',
  dayTrips: 'Passeios a partir daqui',
  departuresToday: 'Partidas de hoje',
  holiday: 'Feriado: {{name}}',
  showEarlier_one: 'Ver {{count}} anterior',
  showEarlier_other: 'Ver {{count}} anteriores',
  noDateOfType: 'Este horário não tem mais datas desse tipo',
  departure: {
    route: 'Carreira {{route}} para {{headsign}}',
    now: 'Agora',
    countdown: 'daqui a {{duration}}',
    last: 'Último autocarro',
    afterMidnight: 'Depois da meia-noite',
    nightService: 'Serviço noturno de {{weekday}}',
    hint: 'Mostra o horário da carreira',
  },
  empty: {
    today: 'Hoje já não há autocarros',
    date: 'Sem partidas desta paragem neste dia',
    next: 'O próximo autocarro parte {{date}}, às {time}: carreira {{route}} para {{headsign}}.',
    noneLater: 'Este horário não tem mais partidas desta paragem.',
  },
};
