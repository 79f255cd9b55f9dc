export const units = {
  minutes: '{{count}} min',
  hours: '{{count}} h',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '{{count}} hour ago',
  hoursAgo_other: '{{count}} hours ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
} as const;
