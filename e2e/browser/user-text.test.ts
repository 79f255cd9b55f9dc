import { expect, test } from './support/fixtures';
import {
  createTestCampaign,
  createTestCode,
  createTestReservation,
  createTestReview,
  createTestVenue,
  operator,
} from './support/records';

// Markup, and the syntax of the translation library.
const TEXT = '<b>Çay</b> &amp; {{count}} $t(common.save) $&';

const PAGES = {
  async today(panel, venue) {
    await createTestReservation(venue, { guestName: TEXT, note: TEXT });
    await panel.openPage(`/venues/${venue.id}/today`);
  },
  async redeem(panel, venue) {
    const code = await createTestCode(await createTestCampaign(venue, { rewardText: TEXT }));
    await panel.openPage(`/venues/${venue.id}/redeem`);
    await panel.checkCode(code.value);
    await panel.clickButton('Redeem now');
    await panel.getButton('Next code').waitFor();
  },
  async menu(panel, venue) {
    await operator.put(`/staff/places/${venue.id}/menu`, { items: [{ category: TEXT, name: TEXT, priceTRY: 1 }] });
    await panel.openPage(`/venues/${venue.id}/menu`);
  },
  venue: (panel, venue) => panel.openPage(`/venues/${venue.id}/details`),
  place: (panel, venue) => panel.openPage(`/admin/places/${venue.id}`),
  async campaign(panel, venue) {
    const campaign = await createTestCampaign(venue, { title: TEXT, rewardText: TEXT });
    await panel.openPage(`/admin/campaigns/${campaign.id}`);
  },
  async reviews(panel, venue) {
    await operator.post(`/reviews/${(await createTestReview(venue, TEXT)).id}/reports`, { reason: TEXT });
    await panel.openPage('/admin/reviews');
  },
};

for (const [pageName, openPage] of Object.entries(PAGES)) {
  test(`shows users’ text literally on the ${pageName} page`, async ({ page, panel }) => {
    await openPage(panel, await createTestVenue({ name: TEXT, address: TEXT, description: TEXT }));

    await expect(page.getByRole('main')).toContainText(TEXT);
    await expect(page.locator('b')).toHaveCount(0);
  });
}
