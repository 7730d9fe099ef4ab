export const pass = {
  name: 'Supporter pass',
  title: 'Unlock full map',
  benefits: {
    network: 'Every stop, route and trip on one map',
    offline: 'Works without a connection',
    support: 'One payment that supports the app',
  },
  purchase: 'Get the pass',
  restore: 'Restore purchase',
  unavailable: 'Purchases are unavailable right now',
  unavailableNote: 'Timetables, search and planning stay free.',
  purchased: 'Thank you. The full map is unlocked.',
  restored: 'Your pass is restored.',
  deferred: 'The store has not confirmed the purchase yet. Once it has, tap Restore purchase.',
  nothingToRestore: 'No pass was found for this store account.',
  ownedTitle: 'Full map unlocked',
  ownedNote: 'Thank you for supporting Carreira.',
};
