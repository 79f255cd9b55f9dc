import { render, screen } from '@testing-library/react-native';

import { Wordmark } from './wordmark';

it('announces the wordmark as an image named Semt', () => {
  render(<Wordmark />);

  expect(screen.getByRole('img', { name: 'Semt' })).toBeOnTheScreen();
});
