import type { Translations } from '../en';

export const more: Translations['more'] = {
  settingsWriteFailed: 'Não foi possível guardar as definições. Liberte espaço no telemóvel.',
  version: 'Versão {{version}}',
  data: {
    heading: 'Estado dos dados',
    otherIslands: 'Outras ilhas',
    empty: 'Ainda não há nenhum horário neste telemóvel.',
    notDownloaded: 'Por transferir',
    downloaded: '{{island}}: já funciona offline',
    damaged: 'O horário guardado está danificado. Transfira-o de novo.',
    expired: 'Terminado',
    endingSoon: 'Termina em breve',
    notStarted: 'Ainda não em vigor',
    updateAvailable: 'Atualização disponível',
    updatePostponed: 'Um novo horário entra em vigor a {{date}} e será instalado a partir dessa data.',
  },
  details: {
    title: 'Horário: {{island}}',
    operator: 'Operador',
    version: 'Versão',
    validity: 'Validade',
    validityByMaintainer: 'O operador não indica uma data de fim, por isso esta foi definida pela Carreira.',
    content: 'Inclui',
    size: 'Tamanho',
    source: 'Fonte',
    checkedOn: 'Verificado',
  },
  removal: {
    action: 'Remover horário',
    title: '{{island}}: remover o horário?',
    message:
      'Vai precisar de ligação à Internet para o transferir de novo. As viagens e os locais guardados mantêm-se.',
    confirm: 'Remover',
    done: '{{island}}: horário removido deste telemóvel',
    failed: 'Não foi possível remover o horário. Tente de novo.',
  },
  updates: {
    action: 'Procurar atualizações',
    checking: 'A procurar…',
    neverChecked: 'Ainda não verificado',
    lastChecked: 'Última verificação: {{date}}',
    nothingNewer: 'Não há horários mais recentes',
    updated: 'Atualizado: {{islands}}',
    postponed: '{{islands}}: o novo horário será instalado quando entrar em vigor',
    failed: '{{islands}}: não foi possível atualizar. {{reason}}',
  },
  app: 'Aplicação',
  language: {
    title: 'Idioma',
    system: 'Igual ao do telemóvel',
  },
  about: {
    title: 'Sobre a Carreira',
    summary: 'Independência, dados e privacidade',
    tagline: 'As carreiras dos Açores, mesmo sem rede.',
    independence: {
      title: 'Independência',
      text: 'A Carreira não está associada a nenhum operador de autocarros. Os horários, a pesquisa e o planeamento são gratuitos.',
    },
    honesty: {
      title: 'Só horários previstos',
      text: 'Não há localização dos autocarros em tempo real. As horas a negrito num terminal são oficiais. As horas com ~ são estimativas, por isso chegue à paragem um pouco mais cedo. Quando um horário termina, a Carreira avisa e não mostra horas antigas.',
    },
    tickets: {
      title: 'Sem bilhetes nem barcos',
      text: 'A Carreira não vende bilhetes nem reserva viagens de barco. Confirme as viagens importantes com o operador.',
    },
    coverage: {
      title: 'Ilha a ilha',
      text: 'Uma ilha só aparece depois de os seus dados serem verificados. São Jorge e as Flores ainda não têm cobertura.',
    },
    privacy: {
      title: 'Privacidade',
      text: 'Sem conta, sem acesso à localização e sem estatísticas de utilização. As suas pesquisas e os itens guardados ficam neste telemóvel. A Carreira só contacta o seu servidor de horários e, com o passe, o fornecedor do mapa. A compra é tratada pela sua loja de aplicações.',
    },
    operators: 'Operadores e fontes',
    noOperators: 'Transfira uma ilha para ver os contactos do operador e a fonte dos horários.',
    credits: 'Créditos',
    geographyCredit:
      'Contornos das ilhas e topónimos © contribuidores do OpenStreetMap, sob a Open Database License.',
    designCredit:
      'Inter e Playfair Display são usados sob a SIL Open Font License, e Ionicons sob a licença MIT.',
  },
};
