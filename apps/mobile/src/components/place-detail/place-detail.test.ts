import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking, Share } from 'react-native';

import { addMenuItem, addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode } from '../../../test/render-screen';

const api = serveFakeApi();

async function renderPlace(fields, options) {
  const place = addPlace(api.data, { name: 'Moda Kahvesi', ...fields });
  const route = `/place/${place.id}`;
  addMenuItem(api.data, place.id, { name: 'Latte', priceTRY: 142.5, allergens: ['milk'] });
  addMenuItem(api.data, place.id, { name: 'Tea', priceTRY: 40, allergens: [] });
  addMenuItem(api.data, place.id, { category: 'Bakery', name: 'Cake', priceTRY: 1250, allergens: null });

  const device = await renderScreen(route, options);
  await screen.findByText('Moda Kahvesi');
  return { place, restart: () => restartApp(route, device) };
}

function buildPhoto(credit) {
  return { id: randomUUID(), url: '/photos/full.jpg', thumbnailUrl: '/photos/small.jpg', credit };
}

describe('overview', () => {
  it('states what is unknown, and omits the features that are off', async () => {
    await renderPlace();

    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Closed|0\.0|Occupancy|Menu/)).toBeNull();
  });

  it.each([
    ['Open · closes 18:00', [{ day: 4, open: '09:00', close: '18:00' }]],
    ['Open · closes 02:00', [{ day: 4, open: '09:00', close: '02:00' }]],
    ['Open · closes Sat 00:00', [4, 5].map((day) => ({ day, open: '00:00', close: '00:00' }))],
    ['Closed · opens 17:00', [{ day: 4, open: '17:00', close: '23:00' }]],
    ['Closed · opens Tue 09:00', [{ day: 2, open: '09:00', close: '18:00' }]],
    ['Closed · opens Thu 08:00', [{ day: 4, open: '08:00', close: '11:00' }]],
  ])('shows "%s" on Thursday at 12:00', async (expectedText, hours) => {
    await renderPlace({ hours });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the week from Monday and marks today', async () => {
    await renderPlace({ hours: [{ day: 0, open: '10:00', close: '16:00' }] });

    const weekdays = screen.getAllByText(/^\w+day\b/).map(({ props }) => props.children);
    expect(weekdays).toEqual(['Monday', 'Tuesday', 'Wednesday', 'Thursday (today)', 'Friday', 'Saturday', 'Sunday']);
  });

  it('shows a week of equal days as one row', async () => {
    await renderPlace({ hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '09:00', close: '22:00' })) });

    expect(screen.getByText('Every day')).toBeOnTheScreen();
    expect(screen.getAllByText('09:00–22:00')).toHaveLength(1);
  });

  it('shows amenities and stops in Turkish', async () => {
    const transit = [{ mode: 'ferry', stopName: 'Kadıköy İskelesi', meters: 1240 }];

    await renderPlace({ amenities: ['wheelchair'], transit }, { phoneLanguage: 'tr' });

    expect(screen.getAllByText(/^(Engelsiz erişim|Kadıköy İskelesi|Vapur|~1,2 km)$/)).toHaveLength(4);
  });

  it('credits the photo that is in view', async () => {
    const gallery = [buildPhoto(null), buildPhoto({ author: 'Ayşe Kaya', licence: 'CC BY 4.0', sourceUrl: null })];
    await renderPlace({ gallery });
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByLabelText('Moda Kahvesi, photo 1 of 2'), {
      nativeEvent: { contentOffset: { x: width }, contentSize: { width: 2 * width }, layoutMeasurement: { width } },
    });

    expect(screen.getByText('Photo: Ayşe Kaya, CC BY 4.0')).toBeOnTheScreen();
  });

  it('says that a place in a link does not exist', async () => {
    await renderScreen('/place/unknown');

    expect(await screen.findByText('Place not found')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    ['Directions', 'https://maps.apple.com/?daddr=40.9868,29.0262'],
    ['Call', 'tel:+902160000000'],
    ['semt.test', 'https://www.semt.test/menu?lang=tr'],
  ])('hands "%s" to the system', async (name, expectedUrl) => {
    await renderPlace({ phone: '+90 (216) 000 00 00', website: 'https://www.semt.test/menu?lang=tr' });

    await press(name);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('says so when no app opens a link', async () => {
    await renderPlace();
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));

    await press('Directions');

    expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  });

  it("shares the name with the place's link", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { place } = await renderPlace();

    await press('Share');

    expect(share).toHaveBeenCalledWith({
      message: `Moda Kahvesi\n${process.env.EXPO_PUBLIC_API_URL}/place/${place.id}`,
    });
  });
});

describe('menu', () => {
  it('shows prices, and tells an undeclared dish from one without allergens', async () => {
    await renderPlace({ features: { menu: true } });

    await press('Menu', 'tab');

    await screen.findByText('Latte');
    const texts = screen.getAllByText(/^(Drinks|Bakery|₺.*|Milk|No.* declared)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Drinks', '₺142.50', 'Milk', '₺40', 'None declared', 'Bakery', '₺1,250', 'Not declared']);
  });

  it('hides dishes with an avoided allergen, and keeps undeclared ones', async () => {
    await renderPlace({ features: { menu: true } });
    await press('Menu', 'tab');

    for (const name of ['Allergens to avoid', 'Milk', 'Show menu']) {
      await press(name);
    }

    expect(screen.getAllByText(/^(Latte|Tea|Cake)$/).map(({ props }) => props.children)).toEqual(['Tea', 'Cake']);
    expect(screen.getByText('1 dish is hidden because it contains something you avoid: Milk.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  const getRealTime = Date.now;
  afterEach(() => {
    Date.now = getRealTime;
  });

  it('shows a stored page and its menu after two restarts', async () => {
    const { restart } = await renderPlace({ features: { menu: true } });
    await press('Menu', 'tab');
    await screen.findByText('Latte');
    setAirplaneMode(true);

    await restart();
    await screen.findByText(/You’re offline. Last updated/);
    await restart();
    await press('Menu', 'tab');

    expect(await screen.findByText('Latte')).toBeOnTheScreen();
  });

  it('shows the occupancy of a stored page as unknown after 60 minutes', async () => {
    const occupancy = { level: 'low', updatedAt: '2027-01-07T08:54:55.000Z' };
    const { restart } = await renderPlace({ features: { occupancy: true }, occupancy });
    expect(screen.getAllByText(/^(Occupancy: Not busy|Updated 5 min ago)$/)).toHaveLength(2);
    setAirplaneMode(true);

    Date.now = () => getRealTime() + 56 * 60_000;
    await restart();

    expect(await screen.findByText('You’re offline. Last updated 56 min ago.')).toBeOnTheScreen();
    expect(screen.getByText('Occupancy: Unknown')).toBeOnTheScreen();
  });
});
