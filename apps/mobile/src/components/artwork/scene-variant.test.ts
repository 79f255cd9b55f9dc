import { selectSceneVariant } from './scene-variant';

const PLACE_IDS = Array.from(
  { length: 600 },
  (_, index) => `${String(index).padStart(8, '0')}-0000-4000-8000-000000000000`,
);

describe('selectSceneVariant', () => {
  it('gives a place the same variant every time', () => {
    expect(selectSceneVariant('cafe', PLACE_IDS[0], '')).toEqual(selectSceneVariant('cafe', PLACE_IDS[0], ''));
  });

  it('spreads cafés over 4 compositions, 6 skies and 2 orientations', () => {
    const variants = PLACE_IDS.map((placeId) => selectSceneVariant('cafe', placeId, ''));

    const variantKeys = variants.map(({ Scene, palette, isMirrored }) => `${Scene.name} ${palette.sky} ${isMirrored}`);

    expect(new Set(variantKeys).size).toBe(48);
  });

  it.each([
    ['historic', 'SÜLEYMANİYE CAMİİ', 'DomesScene'],
    ['historic', 'Anadolu Hisarı Camii', 'DomesScene'],
    ['historic', 'Rumeli Hisarı', 'FortressScene'],
    ['historic', 'Sveti Stefan Kilisesi', 'OldQuarterScene'],
    ['dessert', 'Üç Top Dondurma', 'IceCreamScene'],
    ['park', 'Cami Önü Parkı', 'PlaneTreesScene'],
  ])('draws the %s place %s as %s', (category, placeName, expectedSceneName) => {
    expect(selectSceneVariant(category, PLACE_IDS[0], placeName).Scene.name).toBe(expectedSceneName);
  });
});
