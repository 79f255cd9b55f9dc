import type { Category } from '@semt/domain';
import { memo, type ReactElement } from 'react';

import { SceneCanvas } from './scene-canvas';
import { selectSceneVariant } from './scene-variant';

interface PlaceSceneProps {
  category: Category;
  placeId: string;
  /** Lets the cover suit the place: domes for a mosque, walls for a fortress. */
  placeName?: string;
}

/** The cover of a place without a photo. It fills its parent and is cropped to the parent's shape. */
export const PlaceScene = memo(function PlaceScene({
  category,
  placeId,
  placeName = '',
}: PlaceSceneProps): ReactElement {
  return <SceneCanvas {...selectSceneVariant(category, placeId, placeName)} />;
});
