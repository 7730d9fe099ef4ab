import type { Translations } from '../en';

export const pass: Translations['pass'] = {
  name: 'Unterstützer-Pass',
  title: 'Ganze Karte freischalten',
  benefits: {
    network: 'Alle Haltestellen, Linien und Fahrten auf einer Karte',
    offline: 'Auch offline nutzbar',
    support: 'Eine einmalige Zahlung, die die App unterstützt',
  },
  purchase: 'Pass kaufen',
  restore: 'Kauf wieder\u00ADherstellen',
  unavailable: 'Käufe sind gerade nicht möglich',
  unavailableNote: 'Fahrpläne, Suche und Planung bleiben kostenlos.',
  purchased: 'Danke! Die ganze Karte ist freigeschaltet.',
  restored: 'Dein Pass ist wiederhergestellt.',
  deferred:
    'Der Store hat den Kauf noch nicht bestätigt. Sobald er bestätigt ist, tippe auf „Kauf wiederherstellen“.',
  nothingToRestore: 'Für dieses Store-Konto wurde kein Pass gefunden.',
  ownedTitle: 'Ganze Karte freigeschaltet',
  ownedNote: 'Danke, dass du Carreira unterstützt.',
};
