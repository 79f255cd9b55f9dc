import type { ReactElement } from 'react';

import { MATERIAL_COLORS } from '@/theme/artwork-palettes';

import { Ferry } from '../parts/ferry';
import { Gulls } from '../parts/gulls';
import { Waterfront } from '../parts/waterfront';
import type { SceneProps } from '../scene-props';

export function FerryScene({ palette, landmark }: SceneProps): ReactElement {
  return (
    <>
      <Waterfront palette={palette} landmark={landmark} />
      <Ferry palette={palette} transform="translate(180 234) scale(0.92)" />
      <Gulls color={MATERIAL_COLORS.porcelain} transform="translate(124 92) scale(1.4)" />
    </>
  );
}
