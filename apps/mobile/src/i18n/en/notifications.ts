export const notifications = {
  title: 'Notifications',
  errorTitle: 'Your settings couldn’t be loaded',
  channelName: 'Reservations and codes',
  footnote: 'These choices apply on all your phones.',
  primer: {
    title: 'Hear back right away',
    message: 'We’ll notify you when a venue answers, and remind you before you go. No ads.',
    action: 'Turn on notifications',
  },
  denied: 'Notifications are off on this phone. You’ll see a venue’s answer when you open Semt.',
  settings: {
    reservationUpdates: { title: 'Reservation updates', subtitle: 'When a venue answers or cancels' },
    reservationReminders: { title: 'Reservation reminders', subtitle: '3 hours before a confirmed reservation' },
    codeReminders: { title: 'Code reminders', subtitle: '1 hour before a code expires' },
  },
} as const;
