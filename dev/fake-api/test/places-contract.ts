import { createPageSchema, homeSchema, menuSchema, placeSchema, placeSummarySchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { createDailyHours } from '../../../apps/server/test/test-records';

const placePageSchema = createPageSchema(placeSummarySchema);

export default function definePlacesContract(api) {
  it('answers Home with popular and nearby places', async () => {
    const { id } = await api.addPlace();

    const { body } = await api.guest.get('/home?lat=40.9845&lng=29.0262').expect(200);

    expect(homeSchema.parse(body)).toMatchObject({
      popularPlaces: [{ id }],
      nearbyPlaces: [{ id }],
      recommendedPlaces: [],
    });
  });

  it.each([
    'q=CIYA',
    'categories=restaurant,bar',
    'amenities=wifi,pets',
    'openNow=true',
    'lat=41.1&lng=29.05&maxDistanceMeters=500',
  ])('filters places by %s', async (query) => {
    await api.addPlace();
    const hours = createDailyHours('09:00', '22:00');
    await api.addPlace({
      name: 'Çiya Sofrası',
      category: 'restaurant',
      amenities: ['wifi', 'pets'],
      hours,
      lat: 41.1,
      lng: 29.05,
    });

    const { body } = await api.guest.get(`/places?${query}`).expect(200);

    expect(placePageSchema.parse(body)).toMatchObject({ items: [{ name: 'Çiya Sofrası' }], nextCursor: null });
  });

  it('refuses an unknown category', async () => {
    expect(await api.guest.get('/places?categories=zoo')).toBeApiError(422, 'invalid_value');
  });

  it('answers a place by id', async () => {
    const { id } = await api.addPlace({ name: 'Moda Kahvesi' });

    const { body } = await api.guest.get(`/places/${id}`).expect(200);

    expect(placeSchema.parse(body).name).toBe('Moda Kahvesi');
  });

  it('answers 404 for an unknown place', async () => {
    expect(await api.guest.get('/places/unknown')).toBeApiError(404, 'not_found');
  });

  it('answers the menu of a venue that has the feature', async () => {
    const { id } = await api.addPlace({ features: { menu: true } });

    const { body } = await api.guest.get(`/places/${id}/menu`).expect(200);

    expect(menuSchema.parse(body).items).toEqual([]);
  });

  it('answers 404 for a menu that is switched off', async () => {
    const { id } = await api.addPlace();

    expect(await api.guest.get(`/places/${id}/menu`)).toBeApiError(404, 'not_found');
  });
}
