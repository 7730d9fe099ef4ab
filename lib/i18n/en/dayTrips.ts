export const dayTrips = {
  title: 'Day trips',
  subtitle: 'There and back, with an hour or more to spend',
  subtitleToday: 'Where you can still go today, and get back',
  backAnyTime: 'Back by…',
  backBy: 'Back by {{time}}',
  clearBackBy: 'Remove the time to be back by',
  kind: {
    town: 'Towns',
    sight: 'Sights',
    village: 'Villages',
  },
  stay: '{{duration}} there',
  outward: 'Out',
  lastReturn: 'Last return',
  outwardSection: 'Getting there',
  returnSection: 'Last bus back',
  returnBySection: 'Last bus to be back by {{time}}',
  allReturns: 'All buses back',
  empty: {
    title: 'No day trip on this day',
    message: 'No bus from {{origin}} gets you there and back in time.',
  },
};
