export const assistant = {
  welcome: {
    title: 'What are you in the mood for?',
    message: 'Write as you would to a friend. Tell me what you don’t like, too, and I’ll leave it out.',
  },
  examples: {
    work: 'A quiet café to work in Kadıköy',
    dinner: 'Dinner with a view',
    nearby: 'Museums near me',
    day: 'Plan a day in Sultanahmet',
  },
  guest: {
    message: 'Sign in, and the assistant finds places that suit your taste and plans a day that you can walk.',
    action: 'Sign in to ask',
  },
  input: { label: 'Message to the assistant', placeholder: 'Ask for a place…', send: 'Send' },
  typing: 'The assistant is typing',
  newChat: 'New chat',
  cleared: 'Chat cleared',
  criteria: { nearby: 'Near me', openNow: 'Open now', landmark: 'Near {{name}}', excluded: 'Not: {{name}}' },
  shores: { Europe: 'European side', Asia: 'Asian side' },
  unconfirmed: 'Not confirmed: {{labels}}',
  dislikeUndone: 'Undone. I can suggest these again.',
  followUps: { closer: 'Closer', cheaper: 'Cheaper', more: 'More' },
  unavailable: { title: 'Assistant unavailable, try search', action: 'Go to Explore' },
} as const;
