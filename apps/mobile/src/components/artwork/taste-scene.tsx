import type { VibeTag } from '@semt/domain';
import { memo, type ReactElement } from 'react';

import { SCENE_PALETTES } from '@/theme/artwork-palettes';

import { SceneCanvas } from './scene-canvas';
import type { SceneVariant } from './scene-variant';
import { ArmchairScene } from './scenes/armchair-scene';
import { CopperDishScene } from './scenes/copper-dish-scene';
import { DinnerTerraceScene } from './scenes/dinner-terrace-scene';
import { DomesScene } from './scenes/domes-scene';
import { FerryScene } from './scenes/ferry-scene';
import { GalleryScene } from './scenes/gallery-scene';
import { IceCreamScene } from './scenes/ice-cream-scene';
import { MezeTableScene } from './scenes/meze-table-scene';
import { PlaneTreesScene } from './scenes/plane-trees-scene';
import { RooftopBarScene } from './scenes/rooftop-bar-scene';
import { StreetCafeScene } from './scenes/street-cafe-scene';
import { TeaWindowScene } from './scenes/tea-window-scene';

const { dawn, mist, noon, afternoon, sunset, night } = SCENE_PALETTES;

const TASTE_SCENES: Record<VibeTag, Omit<SceneVariant, 'isMirrored'>> = {
  quiet: { Scene: TeaWindowScene, palette: mist, landmark: 'maidensTower' },
  lively: { Scene: MezeTableScene, palette: sunset, landmark: 'galataTower' },
  view: { Scene: FerryScene, palette: noon, landmark: 'bridge' },
  work_friendly: { Scene: ArmchairScene, palette: afternoon, landmark: 'galataTower' },
  romantic: { Scene: DinnerTerraceScene, palette: night, landmark: 'maidensTower' },
  family_friendly: { Scene: IceCreamScene, palette: dawn, landmark: 'bridge' },
  historic_atmosphere: { Scene: DomesScene, palette: sunset, landmark: 'oldCity' },
  nature: { Scene: PlaneTreesScene, palette: noon, landmark: 'bridge' },
  artsy: { Scene: GalleryScene, palette: afternoon, landmark: 'galataTower' },
  budget: { Scene: CopperDishScene, palette: mist, landmark: 'oldCity' },
  local: { Scene: StreetCafeScene, palette: dawn, landmark: 'galataTower' },
  late_night: { Scene: RooftopBarScene, palette: night, landmark: 'bridge' },
};

export const TasteScene = memo(function TasteScene({ tag }: { tag: VibeTag }): ReactElement {
  return <SceneCanvas {...TASTE_SCENES[tag]} isMirrored={false} />;
});
