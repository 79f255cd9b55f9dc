import type { ScenePalette } from '@/theme/artwork-palettes';

export const LANDMARKS = ['oldCity', 'galataTower', 'bridge', 'maidensTower'] as const;
export type Landmark = (typeof LANDMARKS)[number];

/**
 * A scene draws over the sky on a 400 × 280 canvas with the horizon at y = 176. Its subject stays within
 * x = 60–340 and y = 40–240, the area that both a square thumbnail and a wide card show.
 */
export interface SceneProps {
  palette: ScenePalette;
  landmark: Landmark;
}

/** A part is drawn with the centre of its base at the origin; `transform` positions it. */
export interface PartProps {
  palette: ScenePalette;
  transform: string;
}
