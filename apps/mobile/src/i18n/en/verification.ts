export const verification = {
  offer: {
    title: 'Here right now?',
    futureReview: 'Verify your location and your review earns {{points}} more points.',
    visibleReview: 'Verify within 24 hours of posting to earn {{points}} more points.',
    pendingReview: 'Verify within 24 hours of posting for {{points}} more points on approval.',
    visitOnly: 'A verified visit counts towards your badges.',
    action: 'Verify I’m here',
  },
  explanation: {
    title: 'Semt needs your location',
    message: 'We use your precise location for up to 8 seconds to check that you’re here. Only the result is kept.',
    action: 'Continue',
  },
  sampling: { title: 'Finding your location…', message: 'Indoors this can take up to 8 seconds.' },
  verified: {
    futureReview: 'Verified: +{{points}} when you post',
    visibleReview: 'Verified: +{{points}} added',
    pendingReview: 'Verified: +{{points}} once approved',
    visitOnly: 'Visit verified',
    deadline: 'Post your review within 24 hours of the check.',
    message: 'This visit counts towards your badges.',
  },
  failed: {
    title: 'Not verified yet',
    denied: 'Location access is off. Allow it in Settings to verify. Reviews can be posted without it.',
    approximate: 'Semt can see only your approximate location. Turn on precise location in Settings.',
    noReading:
      'We couldn’t get a location signal. Check that location services are on, then try near a window or door.',
    tooFar: 'You seem to be about {{distance}} away. Come within {{limit}} and try again.',
    action: 'Try again',
  },
} as const;
