export const onboarding = {
  title: 'Welcome',
  skip: 'Skip',
  submit: 'Start exploring',
  name: {
    label: 'Your name',
    hint: 'It appears on your reviews and reservations.',
    invalid: 'Use at most {{limit}} characters.',
  },
  tastes: { title: 'What are you into?', subtitle: 'Pick {{minimum}} or more, and we’ll suggest places to match.' },
  counter: { incomplete: '{{selectedCount}} of {{minimum}} picked', complete: '{{selectedCount}} picked' },
  prompt: { title: 'Tell us what you like', message: 'Pick {{minimum}} tastes for suggestions that suit you.' },
  guestPrompt: 'Sign in to save places and earn rewards.',
} as const;
