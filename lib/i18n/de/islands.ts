import type { Translations } from '../en';

export const islands: Translations['islands'] = {
  eyebrow: 'Carreira · Azoren-Busse, offline',
  title: 'Welche Insel besuchst du?',
  downloading: 'Wird geladen, {{percent}} %',
  downloadProgress: 'Download von {{island}}',
  downloadFailed: 'Download fehlgeschlagen. Zum Wiederholen tippen',
  downloaded: 'Geladen',
  active: 'Deine Insel',
  download: '{{island}} laden',
  notDownloaded: 'Noch nicht geladen',
  notAvailable: 'Fahrplan noch nicht verfügbar',
  notCovered: 'Noch nicht enthalten',
  notCoveredMessage: '{{island}}: noch nicht enthalten',
  expired: 'Abgelaufen am {{date}}',
  footnote:
    'Eine Insel erscheint, sobald ihr Fahrplan geprüft ist. Carreira ist von den Betreibern unabhängig.',
  change: '{{island}}. Insel wechseln',
  choose: 'Insel wählen',
  offline: {
    title: 'Du bist offline',
    message: 'Geh zum Laden kurz online.',
  },
  reconnected: {
    title: 'Du bist wieder online',
    message: 'Der Fahrplan kann jetzt geladen werden.',
  },
  requestFailed: 'Fahrplan nicht geladen',
  missing: {
    title: '{{island}} ist noch nicht auf diesem Handy',
    message: 'Lade den Fahrplan einmal, danach ist er offline nutzbar.',
  },
  damaged: {
    title: 'Der Fahrplan für {{island}} lässt sich nicht öffnen',
    message: 'Die Datei fehlt oder ist beschädigt. Lade sie neu; Gemerktes bleibt erhalten.',
  },
};
