export const islands = {
  eyebrow: 'Carreira · Azores buses, offline',
  title: 'Which island are you visiting?',
  downloading: 'Downloading, {{percent}}%',
  downloadProgress: 'Download of {{island}}',
  downloadFailed: 'Download failed. Tap to try again',
  downloaded: 'Downloaded',
  active: 'Your island',
  download: 'Download {{island}}',
  notDownloaded: 'Not downloaded yet',
  notAvailable: 'Timetable not available yet',
  notCovered: 'Not covered yet',
  notCoveredMessage: '{{island}}: Not covered yet',
  expired: 'Ended on {{date}}',
  footnote:
    'An island appears once its timetable is verified. Carreira is not affiliated with any bus operator.',
  change: '{{island}}. Change island',
  choose: 'Choose an island',
  offline: {
    title: 'You’re offline',
    message: 'Connect once to download a timetable.',
  },
  reconnected: {
    title: 'You’re back online',
    message: 'The timetable can be downloaded now.',
  },
  requestFailed: 'Couldn’t get the timetable',
  missing: {
    title: '{{island}} isn’t on this phone yet',
    message: 'Download its timetable once, and it works without a connection.',
  },
  damaged: {
    title: 'The {{island}} timetable can’t be opened',
    message: 'Its file is missing or damaged. Download it again; your saved items are safe.',
  },
};
