import type { Translations } from '../en';

export const results: Translations['results'] = {
  when: {
    departAfter: 'partir após as {{time}}',
    arriveBy: 'chegar até às {{time}}',
    allDay: 'todo o dia',
  },
  direct: 'Direto',
  walkOnly: 'A pé',
  transferCount_one: '{{count}} transbordo',
  transferCount_other: '{{count}} transbordos',
  spokenRoute: 'autocarro {{route}}',
  badge: {
    next: 'Próximo',
    departed: 'Já partiu',
    latest: 'Última partida',
    estimated: 'Estimado',
    noReturn: 'Sem regresso',
  },
  earlier: 'Mais cedo',
  later: 'Mais tarde',
  dayMarkerLegend: '⁺¹ é o dia seguinte e ⁻¹ o dia anterior.',
  week: {
    label: 'Dias',
    none: 'Nenhum',
    spokenNone: 'sem autocarro',
    count_one: '{{count}} viagem',
    count_other: '{{count}} viagens',
    holiday: '{{date}} é feriado: {{holiday}}',
  },
  return: {
    eyebrow: 'Regresso',
    last: 'Último regresso às {time}',
    arrival: 'Chega a {{origin}} às {arrival}.',
    previous: 'O anterior parte às {previous}.',
    stay: 'Fica com até {{duration}} em {{destination}}.',
    none: 'Sem autocarro de regresso',
    noneOnDate:
      'Nenhum autocarro regressa a {{origin}} neste dia. Conte passar a noite ou arranje outra forma de voltar.',
    noneAfterArrival:
      'Nenhum autocarro regressa a {{origin}} depois da sua chegada. Conte passar a noite ou arranje outra forma de voltar.',
  },
  empty: {
    noneOnDate: 'Nenhum autocarro liga estes locais neste dia',
    noneLater: 'Não há mais autocarros neste dia',
    noneEarlier: 'Nenhum autocarro chega tão cedo',
    noService: 'O horário ({{island}}) não tem autocarros neste dia.',
    lastBus: 'O último autocarro do dia parte às {closest}.',
    firstBus: 'O primeiro autocarro do dia chega às {closest}.',
    nextBus: 'O próximo autocarro parte {{date}}, às {next}.',
    nextDayBus: '{{date}}: o primeiro autocarro parte às {next}.',
    noNextBus: 'Este horário não tem ligação em nenhum dia seguinte.',
    nextDay: 'Tentar o dia seguinte',
    pickDayType: 'Escolher outro tipo de dia',
    showDate: 'Ver {{date}}',
    showWholeDay: 'Ver o dia todo',
    noDateOfType: 'Nenhum até ao fim deste horário',
  },
  differentIslands: {
    title: 'Duas ilhas diferentes',
    message: 'Estes locais ficam em ilhas diferentes; os barcos e voos interilhas não estão incluídos.',
  },
  samePlace: {
    title: 'Já lá está',
    message: 'A partida e o destino são o mesmo local.',
  },
  changePlaces: 'Alterar os locais',
  noStop: {
    title: 'Sem paragem a curta distância a pé de {{name}}',
    approximateTitle: 'Sem percurso a pé conhecido para {{name}}',
    message: 'A paragem mais próxima é {{stop}}, a {{distance}} em linha reta.',
    approximateMessage:
      'Só conhecemos a posição aproximada. A paragem mais próxima é {{stop}}, a cerca de {{distance}} em linha reta.',
    origin: 'Planear a partir de {{stop}}',
    destination: 'Planear até {{stop}}',
  },
};
