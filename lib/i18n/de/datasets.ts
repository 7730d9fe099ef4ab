import type { Translations } from '../en';

export const datasets: Translations['datasets'] = {
  errors: {
    offline: 'Du bist offline. Verbinde dich mit dem Internet und versuche es erneut.',
    unreachable: 'Der Fahrplanserver ist nicht erreichbar. Prüfe die Verbindung und versuche es erneut.',
    timeout: 'Die Verbindung ist zu langsam. Versuche es bei besserem Empfang erneut.',
    serverFailure: 'Der Fahrplanserver hat eine Störung. Versuche es später erneut.',
    refused: 'Der Fahrplanserver hat den Fahrplan nicht gesendet. Versuche es später erneut.',
    invalidManifest:
      'Die Fahrplanliste ist nicht lesbar. Falls dieses WLAN eine Anmeldung verlangt, melde dich zuerst an.',
    notPublished: 'Der Fahrplan dieser Insel ist noch nicht verfügbar.',
    corrupt: 'Der geladene Fahrplan ist beschädigt und wurde nicht installiert.',
    unsupportedFormat:
      'Dieser Fahrplan braucht eine neuere Version von Carreira. Bitte aktualisiere die App.',
    tooLarge: 'Dieser Fahrplan ist zu groß für die Installation.',
    storage: 'Der Fahrplan konnte nicht gespeichert werden. Gib Speicherplatz frei und versuche es erneut.',
  },
};
