export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  headline: 'Where to today?',
  search: 'Search Istanbul',
  popular: { title: 'Popular in Istanbul', subtitle: 'The places the city is known for' },
  recommended: { title: 'For you', subtitle: 'Picked to suit your taste' },
  nearby: { title: 'Nearby now', subtitle: 'Close to where you are' },
  errorTitle: 'Suggestions couldn’t be loaded',
  empty: { title: 'Nothing to suggest yet', message: 'Pull down to refresh, or search in Explore.' },
} as const;
