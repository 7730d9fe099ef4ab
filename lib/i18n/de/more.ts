import type { Translations } from '../en';

export const more: Translations['more'] = {
  settingsWriteFailed: 'Deine Einstellungen konnten nicht gespeichert werden. Gib Speicherplatz frei.',
  version: 'Version {{version}}',
  data: {
    heading: 'Datenstand',
    otherIslands: 'Weitere Inseln',
    empty: 'Auf diesem Handy ist noch kein Fahrplan.',
    notDownloaded: 'Nicht geladen',
    downloaded: '{{island}} ist jetzt offline nutzbar',
    damaged: 'Der gespeicherte Fahrplan ist beschädigt. Lade ihn erneut.',
    expired: 'Abgelaufen',
    endingSoon: 'Endet bald',
    notStarted: 'Gilt noch nicht',
    updateAvailable: 'Update verfügbar',
    updatePostponed: 'Ein neuer Fahrplan gilt ab {{date}} und wird dann installiert.',
  },
  details: {
    title: 'Fahrplan {{island}}',
    operator: 'Betreiber',
    version: 'Version',
    validity: 'Gültig',
    validityByMaintainer: 'Der Betreiber nennt kein Enddatum, daher hat Carreira dieses festgelegt.',
    content: 'Umfang',
    size: 'Größe',
    source: 'Quelle',
    checkedOn: 'Geprüft',
  },
  removal: {
    action: 'Fahrplan entfernen',
    title: '{{island}} entfernen?',
    message: 'Zum erneuten Laden brauchst du eine Verbindung. Gemerkte Fahrten und Orte bleiben erhalten.',
    confirm: 'Entfernen',
    done: '{{island}} wurde von diesem Handy entfernt',
    failed: 'Der Fahrplan konnte nicht entfernt werden. Versuche es erneut.',
  },
  updates: {
    action: 'Nach Updates suchen',
    checking: 'Wird geprüft …',
    neverChecked: 'Noch nicht geprüft',
    lastChecked: 'Zuletzt geprüft: {{date}}',
    nothingNewer: 'Es gibt keinen neueren Fahrplan',
    updated: 'Aktualisiert: {{islands}}',
    postponed: 'Ein neuer Fahrplan für {{islands}} wird installiert, sobald er gilt',
    failed: '{{islands}}: Update fehlgeschlagen. {{reason}}',
  },
  app: 'App',
  language: {
    title: 'Sprache',
    system: 'Wie das Handy',
  },
  about: {
    title: 'Über Carreira',
    summary: 'Unabhängigkeit, Daten und Datenschutz',
    tagline: '„Carreira“ ist das portugiesische Wort für eine Buslinie.',
    independence: {
      title: 'Unabhängig',
      text: 'Carreira gehört zu keinem Betreiber. Fahrpläne, Suche und Planung sind kostenlos.',
    },
    honesty: {
      title: 'Nur Planzeiten',
      text: 'Es gibt keine Live-Ortung der Busse. Fett gedruckte Zeiten an einer Endhaltestelle sind offiziell. Zeiten mit ~ sind geschätzt, sei also etwas früher an der Haltestelle. Ist ein Fahrplan abgelaufen, sagt Carreira das und zeigt keine alten Zeiten.',
    },
    tickets: {
      title: 'Keine Tickets, keine Fähren',
      text: 'Carreira verkauft keine Tickets und bucht keine Fähren. Lass dir wichtige Fahrten vom Betreiber bestätigen.',
    },
    coverage: {
      title: 'Insel für Insel',
      text: 'Eine Insel erscheint erst, wenn ihre Daten geprüft sind. São Jorge und Flores sind noch nicht enthalten.',
    },
    privacy: {
      title: 'Datenschutz',
      text: 'Kein Konto, kein Standortzugriff, keine Analyse. Deine Suchen und gemerkten Einträge bleiben auf diesem Handy. Carreira kontaktiert nur den eigenen Fahrplanserver und, mit dem Pass, den Kartenanbieter. Den Kauf wickelt dein App-Store ab.',
    },
    operators: 'Betreiber und Quellen',
    noOperators: 'Lade eine Insel, um die Kontakte des Betreibers und die Quelle der Zeiten zu sehen.',
    credits: 'Nachweise',
    geographyCredit:
      'Inselumrisse und Ortsnamen © OpenStreetMap-Mitwirkende, unter der Open Database License.',
    designCredit:
      'Inter und Playfair Display werden unter der SIL Open Font License genutzt, Ionicons unter der MIT-Lizenz.',
  },
};
