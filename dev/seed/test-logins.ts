export const TEST_LOGINS = {
  explorer: { email: 'explorer@semt.test', summary: 'explorer with taste tags, favourites, reservations and points' },
  newExplorer: { email: 'new@semt.test', summary: 'explorer whose account is created at the first sign-in' },
  cafeStaff: { email: 'cafe@semt.test', summary: 'staff of Limonluk Kahve Evi', placeSlug: 'limonluk-kahve-evi' },
  restaurantStaff: { email: 'restaurant@semt.test', summary: 'staff of Mavna Meyhanesi', placeSlug: 'mavna-meyhanesi' },
  operator: { email: 'operator@semt.test', summary: 'operator' },
} as const;

export function formatTestLogins(): string {
  const lines = Object.values(TEST_LOGINS).map(({ email, summary }) => `  ${email.padEnd(22)}${summary}`);
  return [
    'Test logins of the sample city:',
    ...lines,
    'Enter an address in the app or the panel. Its sign-in mail, with the link and the code, is printed here.',
  ].join('\n');
}
