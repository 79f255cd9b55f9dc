import type { Campaign, Code, CodeStatus, Page } from '@semt/domain';

import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import type { Scene, SceneContext, SceneServer } from '../scene';

const { email } = TEST_LOGINS.explorer;
const REVIEWER_EMAIL = 'first-review@semt.test';

async function getCampaignPath(server: SceneServer, campaignTitle: string): Promise<string> {
  const { data } = await (await server.signIn(email)).get<Page<Campaign>>('/campaigns');
  return `/campaigns/${data.items.find(({ title }) => title === campaignTitle)?.id}`;
}

async function getCodePath(server: SceneServer, status: CodeStatus): Promise<string> {
  const { data } = await (await server.signIn(email)).get<Page<Code>>('/codes', { params: { status } });
  return `/codes/${data.items.at(-1)?.id}`;
}

/** Gives the explorer a code of a new campaign, whose first venue has used up its quota. */
async function createCodeWithFullVenue(server: SceneServer): Promise<Code> {
  const explorer = await server.signIn(email);
  const operator = await server.signIn(TEST_LOGINS.operator.email);
  const { data: campaigns } = await explorer.get<Page<Campaign>>('/campaigns');
  const { data: campaign } = await operator.post<Campaign>('/admin/campaigns', {
    ...campaigns.items.find(({ title }) => title === 'Masaya üç meze'),
    title: 'Çaylar bizden',
    rewardText: 'Yemeğin ardından masaya çay ikram.',
    costPoints: 10,
    dailyQuotaPerVenue: 1,
  });
  const createCode = async (): Promise<Code> => (await explorer.post('/codes', { campaignId: campaign.id })).data;
  await operator.post(`/staff/places/${campaign.venueIds[0]}/redemptions`, { codeValue: (await createCode()).value });
  return createCode();
}

async function earnReviewPoints({ page, server, locale, texts }: SceneContext): Promise<void> {
  const reviewer = await server.signIn(REVIEWER_EMAIL);
  const placeId = getSamplePlaceId(locale === 'tr' ? 'palamar-kahve' : 'tekir-pencere');
  await reviewer.post(`/places/${placeId}/reviews`, { stars: 5, text: 'Hafta içi sabahları çok sakin oluyor.' });
  await page.getByTestId('tab-bar').getByText(texts.common.tabs.rewards).click();
  await page.getByTestId('celebration').waitFor();
}

export default [
  { name: 'rewards-home', path: '/', email },
  {
    name: 'rewards-carousel',
    path: '/',
    email,
    interact: ({ page, texts }) =>
      page.getByText(texts.campaigns.nearby.title).evaluate((title) => title.scrollIntoView()),
  },
  { name: 'rewards-campaigns', path: '/rewards', email },
  ...(['badges', 'earning'] as const).map((tabKey): Scene => ({
    name: `rewards-${tabKey}`,
    path: '/rewards',
    email,
    interact: ({ page, texts }) => page.getByRole('tab', { name: texts.rewards.tabs[tabKey] }).click(),
  })),
  { name: 'rewards-new-account', path: '/rewards', email: TEST_LOGINS.newExplorer.email },
  { name: 'rewards-guest', path: '/rewards' },
  { name: 'rewards-history', path: '/points', email },
  { name: 'rewards-celebration', path: '/', email: REVIEWER_EMAIL, interact: earnReviewPoints },
  { name: 'campaign-affordable', path: (server) => getCampaignPath(server, 'Tatlı molası'), email },
  { name: 'campaign-missing-points', path: (server) => getCampaignPath(server, "Boğaz'da iki kişilik balık"), email },
  {
    name: 'campaign-confirmation',
    path: (server) => getCampaignPath(server, 'Tatlı molası'),
    email,
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.campaigns.getCode }).click(),
  },
  { name: 'code-active', path: (server) => getCodePath(server, 'active'), email },
  { name: 'code-redeemed', path: (server) => getCodePath(server, 'redeemed'), email },
  {
    name: 'code-cancelled',
    email,
    async path(server) {
      const path = `/codes/${(await createCodeWithFullVenue(server)).id}`;
      await (await server.signIn(email)).post(`${path}/cancel`);
      return path;
    },
  },
  { name: 'codes-active', path: (server) => createCodeWithFullVenue(server).then(() => '/codes'), email },
  {
    name: 'codes-past',
    path: '/codes',
    email,
    interact: ({ page, texts }) => page.getByRole('tab', { name: texts.codes.list.tabs.past }).click(),
  },
  { name: 'codes-empty', path: '/codes', email: TEST_LOGINS.newExplorer.email },
] satisfies Scene[];
