import type { Translations } from '../en';

export const pass: Translations['pass'] = {
  name: 'Passe de apoiante',
  title: 'Desbloquear o mapa completo',
  benefits: {
    network: 'Paragens, carreiras e viagens num só mapa',
    offline: 'Funciona offline',
    support: 'Um só pagamento, que apoia a aplicação',
  },
  purchase: 'Obter o passe',
  restore: 'Restaurar compra',
  unavailable: 'De momento, as compras não estão disponíveis',
  unavailableNote: 'Os horários, a pesquisa e o planeamento continuam gratuitos.',
  purchased: 'Obrigado. O mapa completo está desbloqueado.',
  restored: 'O seu passe foi restaurado.',
  deferred: 'A loja ainda não confirmou a compra. Quando confirmar, toque em Restaurar compra.',
  nothingToRestore: 'Não foi encontrado nenhum passe nesta conta da loja.',
  ownedTitle: 'Mapa completo desbloqueado',
  ownedNote: 'Obrigado por apoiar a Carreira.',
};
