import {
  createPhotoFile,
  createRedeemedCode,
  createTestCampaign,
  createTestCode,
  createTestReservation,
  createTestReview,
  createTestUser,
  createTestVenue,
  operator,
} from './records';

/**
 * Together the traversals open every page and sheet, and call `inspectView` with the name of each.
 * `texts` is the catalogue of the browser's language.
 */
export function createTraversals({ page, panel, venue, staff, openVenuePage, texts, inspectView }) {
  async function inspectPage(name: string, visibleText: string) {
    await page.getByText(visibleText).first().waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    await inspectView(name);
  }

  async function inspectSheet(name: string, buttonName: string) {
    await panel.getButton(buttonName).first().click();
    await page.getByRole('dialog').waitFor();
    await inspectView(name);
    await panel.clickButton(texts.common.close);
  }

  const getEditLabel = (name) => texts.common.editNamed.replace('{{name}}', name);
  const getRemoveLabel = (name) => texts.common.removeNamed.replace('{{name}}', name);

  return {
    async account() {
      await page.goto('/panel');
      await inspectPage('sign-in', texts.signIn.title);
      await panel.fillFields({ [texts.signIn.email]: staff.email });
      await panel.clickButton(texts.signIn.sendCode);
      await inspectPage('sign-in-code', texts.signIn.codeTitle);
      const user = await createTestUser();
      await panel.openPage('/', user.session.sessionToken);
      await inspectPage('no-role', texts.account.noRoleTitle);
      for (const { id } of [venue, await createTestVenue()]) {
        await operator.put(`/admin/places/${id}/staff/${user.email}`);
      }
      await panel.clickButton(texts.account.checkAgain);
      await inspectPage('venue-choice', texts.account.chooseVenue);
      await inspectSheet('account', texts.account.title);
    },
    async today() {
      await createTestReservation(venue, { note: 'Pencere kenarı olursa seviniriz.', phone: '0532 555 01 23' });
      await createTestReservation(venue, { guestName: 'Ece Yılmaz', time: '20:30', isConfirmed: true });
      await staff.put(`/staff/places/${venue.id}/occupancy`, { level: 'moderate' });
      await openVenuePage('today');
      await inspectPage('today', 'Ece Yılmaz');
      await inspectSheet('decline', texts.answers.declined.action);
    },
    async redeem() {
      const code = await createTestCode(await createTestCampaign(venue));
      await openVenuePage('redeem');
      await inspectPage('redeem', texts.redeem.introduction);
      await inspectSheet('scanner', texts.redeem.scan);
      await panel.checkCode(code.value);
      await inspectPage('reward', texts.redeem.valid);
      await panel.clickButton(texts.redeem.confirm);
      await inspectPage('redeemed', texts.redeem.redeemed);
      await panel.clickButton(texts.redeem.next);
      await panel.checkCode(code.value);
      await inspectPage('refused', texts.redeem.refused);
    },
    async menu() {
      const items = [
        { category: 'Mezeler', name: 'Humus', priceTRY: 145.5, allergens: ['sesame'] },
        { category: 'Balıklar', name: 'Kömür ateşinde kalkan, mevsim yeşillikleriyle', priceTRY: 1250 },
      ];
      await staff.put(`/staff/places/${venue.id}/menu`, { items });
      await openVenuePage('menu');
      await inspectPage('menu', 'Humus');
      await inspectSheet('menu-item', texts.menu.addItem);
      await inspectSheet('menu-upload', texts.menu.upload);
      await inspectSheet('menu-removal', getRemoveLabel('Humus'));
    },
    async venue() {
      await staff.patch(`/staff/places/${venue.id}`, { amenities: ['wifi', 'outdoor_seating'], tags: ['view'] });
      await staff.postForm(
        `/staff/places/${venue.id}/photos`,
        { file: new File([(await createPhotoFile()).buffer], 'terrace.jpg') },
        { env: { FormData } },
      );
      await openVenuePage('details');
      await inspectPage('venue', texts.photos.add);
      for (const sheetName of ['details', 'hours', 'attributes']) {
        await inspectSheet(sheetName, getEditLabel(texts.venue[sheetName]));
      }
      await inspectSheet('photo-removal', getRemoveLabel(texts.photos.name.replace('{{position}}', 1)));
    },
    async places() {
      await panel.openPage('/admin/places');
      await inspectPage('places', texts.places.add);
      await inspectSheet('new-place', texts.places.add);
      await panel.openPage(`/admin/places/${venue.id}`);
      await inspectPage('place', staff.email);
      await inspectSheet('staff-removal', getRemoveLabel(staff.email));
      await inspectSheet('archive', texts.places.archive);
    },
    async campaigns() {
      const { campaignId } = await createRedeemedCode(await createTestCampaign(venue));
      await panel.openPage('/admin/campaigns');
      await inspectPage('campaigns', texts.campaigns.add);
      await inspectSheet('new-campaign', texts.campaigns.add);
      await panel.openPage(`/admin/campaigns/${campaignId}`);
      await inspectPage('campaign', texts.campaigns.total);
      await inspectSheet('campaign-end', texts.campaigns.end);
    },
    async reviews() {
      await staff.post(`/reviews/${(await createTestReview(venue)).id}/reports`, { reason: 'Reklam gibi duruyor' });
      await panel.openPage('/admin/reviews');
      await inspectPage('reviews', texts.moderation.approve);
      await inspectSheet('review-hiding', texts.moderation.hide);
      await operator.patch(`/admin/reviews/${(await createTestReview(venue)).id}`, { status: 'hidden' });
      await page.getByText(texts.moderation.lists.hidden, { exact: true }).click();
      await inspectPage('hidden-reviews', texts.moderation.deleteAuthor);
      await inspectSheet('author-deletion', texts.moderation.deleteAuthor);
    },
  };
}
