import { createHttpServer, listenOnPort } from '@semt/server/http/http-server';
import { exitWithError } from '@semt/server/setup-error';

import { SAMPLE_SIGHTS } from '../seed/sample-sights';
import { SAMPLE_VENUES } from '../seed/sample-venues';
import { listSampleMenuItems } from '../seed/seed-menus';
import { getDevServerAddress } from '../server/network-address';
import { createFakeApi } from './fake-api';
import { createFakeData, type FakeData } from './fake-data';
import { addCampaign } from './features/campaigns';
import { addMenuItem, addPlace } from './features/places';
import { addReview } from './features/review-records';
import { addPointTransaction } from './features/rewards';

function createSampleData(): FakeData {
  const data = createFakeData();
  const occupancy = { level: 'moderate', updatedAt: data.clock.now().toISOString() } as const;
  SAMPLE_SIGHTS.forEach((sight) => addPlace(data, sight));
  for (const venue of SAMPLE_VENUES) {
    addPlace(data, { ...venue, occupancy: venue.features.occupancy ? occupancy : null });
    listSampleMenuItems(venue).forEach((item) => addMenuItem(data, venue.id, item));
  }
  const cafes = data.places.filter(({ category }) => category === 'cafe');
  cafes.forEach((cafe) => addReview(data, cafe));
  addCampaign(data, cafes, { costPoints: 50 });
  addPointTransaction(data, { type: 'reservation', amount: 50 });
  return data;
}

const { port, publicUrl } = getDevServerAddress();
await listenOnPort(createHttpServer(createFakeApi(createSampleData())), port).catch(exitWithError);
console.log(`Semt in-memory API: ${publicUrl}`);
