import { normalizeSearchText, type Category } from '@semt/domain';
import type { ComponentType } from 'react';

import { SCENE_PALETTES, type ScenePalette } from '@/theme/artwork-palettes';

import { LANDMARKS, type SceneProps } from './scene-props';
import { AntiquitiesScene } from './scenes/antiquities-scene';
import { ArmchairScene } from './scenes/armchair-scene';
import { BaklavaScene } from './scenes/baklava-scene';
import { BazaarScene } from './scenes/bazaar-scene';
import { BeachScene } from './scenes/beach-scene';
import { CoffeeTerraceScene } from './scenes/coffee-terrace-scene';
import { CopperDishScene } from './scenes/copper-dish-scene';
import { DinnerTerraceScene } from './scenes/dinner-terrace-scene';
import { DomesScene } from './scenes/domes-scene';
import { FerryScene } from './scenes/ferry-scene';
import { FortressScene } from './scenes/fortress-scene';
import { GalleryScene } from './scenes/gallery-scene';
import { IceCreamScene } from './scenes/ice-cream-scene';
import { MezeTableScene } from './scenes/meze-table-scene';
import { MuseumScene } from './scenes/museum-scene';
import { OldQuarterScene } from './scenes/old-quarter-scene';
import { PlaneTreesScene } from './scenes/plane-trees-scene';
import { RooftopBarScene } from './scenes/rooftop-bar-scene';
import { StreetCafeScene } from './scenes/street-cafe-scene';
import { TeaWindowScene } from './scenes/tea-window-scene';

export interface SceneVariant extends SceneProps {
  Scene: ComponentType<SceneProps>;
  isMirrored: boolean;
}

type Options<Option> = readonly [Option, ...Option[]];

const SCENES: Record<Category, Options<ComponentType<SceneProps>>> = {
  cafe: [TeaWindowScene, CoffeeTerraceScene, StreetCafeScene, ArmchairScene],
  restaurant: [DinnerTerraceScene, MezeTableScene, CopperDishScene],
  bar: [RooftopBarScene],
  dessert: [BaklavaScene, IceCreamScene],
  museum: [MuseumScene, AntiquitiesScene],
  gallery: [GalleryScene],
  historic: [OldQuarterScene],
  park: [PlaneTreesScene],
  beach: [BeachScene],
  viewpoint: [FerryScene],
  bazaar: [BazaarScene],
};

/** Scenes for places whose name says what they are. `pattern` is tested against the folded name. */
const NAME_RULES: { category: Category; pattern: RegExp; Scene: ComponentType<SceneProps> }[] = [
  { category: 'historic', pattern: /\b(cami|mescid|mescit|kulliye|medrese|turbe|ayasofya)/, Scene: DomesScene },
  { category: 'historic', pattern: /(hisari?|\bkale(si)?|\bsurlari?)$/, Scene: FortressScene },
  { category: 'dessert', pattern: /dondurma|gelato|ice cream/, Scene: IceCreamScene },
  { category: 'dessert', pattern: /baklava|lokum|pastane|firin/, Scene: BaklavaScene },
];

const { dawn, mist, noon, afternoon, sunset, night } = SCENE_PALETTES;
const ALL_PALETTES: Options<ScenePalette> = [dawn, mist, noon, afternoon, sunset, night];
const CATEGORY_PALETTES: Partial<Record<Category, Options<ScenePalette>>> = {
  bar: [dawn, afternoon, sunset, night],
  beach: [dawn, mist, noon, afternoon, sunset],
};

/** Selects by the 32-bit FNV-1a hash of `key`. Its high bits are used, because its low bits are poorly mixed. */
function selectOption<Option>(options: Options<Option>, key: string): Option {
  const hash = Array.from(key).reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  return options[(hash >>> 16) % options.length] ?? options[0];
}

/** Deterministic, so that a place has the same cover on every screen and device. */
export function selectSceneVariant(category: Category, placeId: string, placeName: string): SceneVariant {
  const foldedName = normalizeSearchText(placeName);
  const nameRule = NAME_RULES.find((rule) => rule.category === category && rule.pattern.test(foldedName));
  return {
    Scene: nameRule?.Scene ?? selectOption(SCENES[category], `scene:${placeId}`),
    palette: selectOption(CATEGORY_PALETTES[category] ?? ALL_PALETTES, `palette:${placeId}`),
    landmark: selectOption(LANDMARKS, `landmark:${placeId}`),
    isMirrored: selectOption([false, true], `mirror:${placeId}`),
  };
}
