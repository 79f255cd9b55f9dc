export const menu = {
  title: 'Menu',
  errorTitle: 'The menu couldn’t be loaded',
  empty: { title: 'The menu is on its way', message: 'This venue hasn’t added any dishes yet.' },
  updated: 'Updated {{date}}',
  notDeclared: 'Not declared',
  noneDeclared: 'None declared',
  allergens: 'Allergens',
  disclaimer: 'Allergen information comes from the venue. If you have an allergy, always ask the staff.',
  filter: {
    title: 'Allergens to avoid',
    titleWithCount: 'Allergens to avoid ({{count}})',
    explanation: 'We hide dishes that list any of these. Dishes without allergen information stay, with a warning.',
    showMenu: 'Show menu',
    hidden_one: '{{count}} dish is hidden because it contains something you avoid: {{allergens}}.',
    hidden_other: '{{count}} dishes are hidden because they contain something you avoid: {{allergens}}.',
  },
} as const;
