import { CATEGORIES } from '@semt/domain';
import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';

import { PlaceScene } from './place-scene';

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
