import { test as base, expect } from '@playwright/test';
import type { StaffPlace } from '@semt/domain';

import { Panel } from './panel';
import { createTestUser, createTestVenue, operator, SERVER_URL } from './records';

interface Fixtures {
  panel: Panel;
  /** A new venue, open 09:00 to 02:00, with every feature on. */
  venue: StaffPlace;
  /** An API client of a new member of the venue's staff. */
  staff: Awaited<ReturnType<typeof createTestUser>>;
  openVenuePage(pageName: 'today' | 'redeem' | 'menu' | 'details'): Promise<void>;
}

export const test = base.extend<Fixtures>({
  baseURL: SERVER_URL,
  /** Fails the test on an uncaught error or a Content-Security-Policy violation. */
  panel: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', ({ message }) => pageErrors.push(message));
    await page.addInitScript(() =>
      addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`directive=${violatedDirective} blocked uri=${blockedURI}`);
      }),
    );
    await provide(new Panel(page));
    expect(pageErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  venue: async ({}, provide) => provide(await createTestVenue()),
  staff: async ({ venue }, provide) => {
    const staff = await createTestUser();
    await operator.put(`/admin/places/${venue.id}/staff/${staff.email}`);
    await provide(staff);
  },
  openVenuePage: ({ panel, venue, staff }, provide) =>
    provide((pageName) => panel.openPage(`/venues/${venue.id}/${pageName}`, staff.session.sessionToken)),
});

export { expect };
