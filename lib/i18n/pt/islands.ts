import type { Translations } from '../en';

export const islands: Translations['islands'] = {
  eyebrow: 'Carreira · Autocarros dos Açores, offline',
  title: 'Que ilha vai visitar?',
  routeCount_one: '{{count}} carreira',
  routeCount_other: '{{count}} carreiras',
  stopCount_one: '{{count}} paragem',
  stopCount_other: '{{count}} paragens',
  downloading: 'A transferir, {{percent}}%',
  downloadProgress: 'Transferência: {{island}}',
  downloadFailed: 'A transferência falhou. Toque para repetir',
  downloaded: 'Transferida',
  active: 'A sua ilha',
  download: 'Transferir {{island}}',
  needsConnection: 'Ligue-se para transferir',
  notAvailable: 'Horário ainda não disponível',
  notCovered: 'Ainda sem cobertura',
  notCoveredMessage: '{{island}}: ainda sem cobertura',
  expired: 'Terminou a {{date}}',
  footnote:
    'Uma ilha só aparece depois de o horário ser verificado. A Carreira não tem ligação a nenhum operador.',
  change: '{{island}}. Mudar de ilha',
  choose: 'Escolher uma ilha',
  offline: {
    title: 'Está sem ligação',
    message: 'Ligue-se uma vez para transferir um horário.',
  },
  reconnected: {
    title: 'Já tem ligação',
    message: 'Já pode transferir o horário.',
  },
  requestFailed: 'Não foi possível obter o horário',
  missing: {
    title: '{{island}} ainda não está neste telemóvel',
    message: 'Transfira o horário uma vez e passa a funcionar sem ligação.',
  },
  damaged: {
    title: 'Não é possível abrir o horário: {{island}}',
    message: 'O ficheiro está em falta ou danificado. Transfira-o de novo; os itens guardados estão a salvo.',
  },
};
