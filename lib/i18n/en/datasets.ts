export const datasets = {
  errors: {
    offline: 'You are offline. Connect to the internet and try again.',
    unreachable: 'The timetable server could not be reached. Check your connection and try again.',
    timeout: 'The connection is too slow. Try again where the signal is better.',
    serverFailure: 'The timetable server has a problem. Try again later.',
    refused: 'The timetable server did not send the timetable. Try again later.',
    invalidManifest:
      'The list of timetables could not be read. If this Wi-Fi needs a sign-in, do that first.',
    notPublished: 'This island’s timetable is not available yet.',
    corrupt: 'The downloaded timetable is damaged, so it was not installed.',
    unsupportedFormat: 'This timetable needs a newer version of Carreira. Please update the app.',
    tooLarge: 'This timetable is too large to install.',
    storage: 'The timetable could not be stored. Free up some space on your phone and try again.',
  },
};
