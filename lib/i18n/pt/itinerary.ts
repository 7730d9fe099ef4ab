import type { Translations } from '../en';

export const itinerary: Translations['itinerary'] = {
  estimatedBoarding: 'Hora estimada. Chegue 5 minutos antes.',
  walk: 'A pé, cerca de {{distance}}',
  transfer: {
    title: 'Transbordo',
    wait: 'Transbordo · espera de {{duration}}',
    tight: 'Transbordo · só {{duration}} de folga',
    tightWarning: 'A hora é estimada, pelo que pode perder o autocarro.',
    fallback: 'Se perder o autocarro, a alternativa seguinte parte às {departure} e chega às {arrival}.',
    noFallback: 'Se perder o autocarro, não há outro para o seu destino nesse dia.',
  },
  distantStop: {
    site: '{{place}}: a paragem {{stop}} fica a {{distance}} em linha reta. Conte com o percurso a pé.',
    settlement: '{{place}}: a paragem {{stop}} fica a {{distance}} do centro, em linha reta.',
  },
  save_one: 'Guardar viagem',
  save_other: 'Guardar as duas viagens',
  saved: 'Guardada',
  savedLabel: 'Guardada. Abrir as viagens guardadas',
  savedToast_one: 'Viagem guardada',
  savedToast_other: 'Viagens guardadas',
  share: {
    label: 'Partilhar esta viagem',
    failed: 'De momento não é possível partilhar',
    bus: 'Autocarro {{route}} para {{headsign}}',
    legend: 'Hora dos Açores. As horas com ~ são estimativas.',
  },
  driver: {
    title: 'Mostrar ao motorista',
    leg: 'Autocarro {{route}}, saída na paragem {{stop}}',
    translation: 'Mostre este cartão ao entrar no autocarro.',
    previousStops: 'Paragens antes da sua',
  },
  contact: {
    title: 'Contactar o operador',
    none: 'Não temos os contactos deste operador. Pergunte ao motorista ou num posto de turismo.',
    failed: 'Este telemóvel não consegue abrir {{contact}}',
  },
  withdrawn: {
    title: 'Esta viagem não consta do horário',
    message: 'O horário pode ter sido atualizado entretanto.',
    action: 'Ver os autocarros atuais',
  },
};
