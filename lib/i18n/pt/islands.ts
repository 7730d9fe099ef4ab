import type { Translations } from '../en';

export const islands: Translations['islands'] = {
  eyebrow: 'Carreira · Autocarros dos Açores, offline',
  title: 'Que ilha vai visitar?',
  downloading: 'A transferir, {{percent}}%',
  downloadProgress: 'Transferência: {{island}}',
  downloadFailed: 'A transferência falhou. Toque para tentar de novo',
  downloaded: 'Transferida',
  active: 'A sua ilha',
  download: 'Transferir {{island}}',
  notDownloaded: 'Ainda não transferida',
  notAvailable: 'Horário ainda não disponível',
  notCovered: 'Ainda sem cobertura',
  notCoveredMessage: '{{island}}: ainda sem cobertura',
  expired: 'Terminou a {{date}}',
  footnote:
    'Uma ilha só aparece depois de o horário ser verificado. A Carreira é independente dos operadores.',
  change: '{{island}}. Mudar de ilha',
  choose: 'Escolher uma ilha',
  offline: {
    title: 'Está sem ligação',
    message: 'Ligue-se à Internet uma vez para transferir um horário.',
  },
  reconnected: {
    title: 'Já tem ligação',
    message: 'Já pode transferir o horário.',
  },
  requestFailed: 'Não foi possível obter o horário',
  missing: {
    title: '{{island}}: horário por transferir',
    message: 'Basta transferir o horário uma vez para o usar offline.',
  },
  damaged: {
    title: '{{island}}: não é possível abrir o horário',
    message: 'O ficheiro está em falta ou danificado. Transfira-o de novo; os itens guardados estão a salvo.',
  },
};
