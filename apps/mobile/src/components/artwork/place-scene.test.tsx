import { CATEGORIES } from '@semt/domain';
import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';

import { PlaceScene } from './place-scene';
import { SceneCanvas } from './scene-canvas';
import { selectSceneVariant } from './scene-variant';

it.each(CATEGORIES)('gives two covers of one %s place distinct gradient ids', (category) => {
  render(
    <>
      <PlaceScene category={category} placeId="place" />
      <PlaceScene category={category} placeId="place" />
    </>,
  );

  const gradientIds = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);

  expect([...new Set(gradientIds)]).toEqual(gradientIds);
});

it('gives the native group an identity matrix when a cover is not mirrored', () => {
  render(<SceneCanvas {...selectSceneVariant('cafe', 'place', '')} isMirrored={false} />);

  const [rootGroup] = screen.toJSON().children;
  expect(rootGroup.children[0].props.matrix).toEqual([1, 0, 0, 1, 0, 0]);
});
