export const location = {
  primer: {
    title: 'See what’s around you',
    message: 'Semt uses your location only while it’s open, to show nearby places and distances.',
    action: 'Use my location',
  },
  off: {
    prompt: 'Location is off. Share it to see the nearest places first.',
    denied: 'Location is off. Allow it in Settings to see the nearest places first.',
    unavailable: 'Your location couldn’t be found. Check that location services are on.',
    outsideCity: 'You’re away from Istanbul, so distances aren’t shown.',
  },
  ratingOrder: 'Sorted by rating.',
  turnOn: 'Turn on',
} as const;
