import { screen } from '@testing-library/react-native';

import { press, renderScreen, typeText } from '../../../apps/mobile/test/render-screen';

it('leads a guest from Home through Explore to a menu', async () => {
  await renderScreen('/');
  expect(await screen.findByRole('heading', { name: 'Popular in Istanbul' })).toBeOnTheScreen();

  await press('Explore', 'tab');
  await typeText('Search', 'YEDI KANDIL sofrasi');
  await press(/Yedi Kandil Sofrası/);
  await press('Menu', 'tab');

  expect(await screen.findByText('Hünkârbeğendi')).toBeOnTheScreen();
});
