import type { Translations } from '../en';

export const datasets: Translations['datasets'] = {
  errors: {
    offline: 'Está sem ligação. Ligue-se à Internet e tente de novo.',
    unreachable: 'Não foi possível contactar o servidor de horários. Verifique a ligação e tente de novo.',
    timeout: 'A ligação está demasiado lenta. Tente de novo onde tiver melhor rede.',
    serverFailure: 'O servidor de horários está com um problema. Tente mais tarde.',
    refused: 'O servidor de horários não enviou o horário. Tente mais tarde.',
    invalidManifest:
      'Não foi possível ler a lista de horários. Se esta rede Wi-Fi o exigir, inicie sessão primeiro.',
    notPublished: 'O horário desta ilha ainda não está disponível.',
    corrupt: 'O horário transferido está danificado e não foi instalado.',
    unsupportedFormat: 'Este horário precisa de uma versão mais recente da Carreira. Atualize a aplicação.',
    tooLarge: 'Este horário é demasiado grande para ser instalado.',
    storage: 'Não foi possível guardar o horário. Liberte espaço no telemóvel e tente de novo.',
  },
};
