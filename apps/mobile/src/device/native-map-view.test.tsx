import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/providers/theme-provider';

import { NativeMapView } from './native-map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const REGION = { lat: 41, lng: 29, latDelta: 0.1, lngDelta: 0.2 };
const MOVED_REGION = { latitude: 41.5, longitude: 29, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const animateToRegion = jest.fn();

function renderMap(props) {
  render(<NativeMapView region={REGION} markers={[{ id: 'cafe', title: 'Café', lat: 41, lng: 29 }]} {...props} />, {
    wrapper: ThemeProvider,
    createNodeMock: () => ({ animateToRegion }),
  });
  return screen.UNSAFE_getByType('MapView');
}

it('reports a region only after a gesture', () => {
  const onRegionChange = jest.fn();
  const map = renderMap({ onRegionChange });

  fireEvent(map, 'regionChangeComplete', MOVED_REGION);
  fireEvent(map, 'panDrag');
  fireEvent(map, 'regionChangeComplete', MOVED_REGION);

  expect(onRegionChange.mock.calls).toEqual([[{ lat: 41.5, lng: 29, latDelta: 0.1, lngDelta: 0.2 }]]);
});

it('moves the camera only when the values of the region change', () => {
  fireEvent(renderMap(), 'mapReady');
  animateToRegion.mockClear();

  screen.rerender(<NativeMapView region={{ ...REGION }} markers={[]} />);
  screen.rerender(<NativeMapView region={{ ...REGION, lat: 41.5 }} markers={[]} />);

  expect(animateToRegion.mock.calls).toEqual([[MOVED_REGION]]);
});

it('keeps the selection when a marker press also reaches the map', () => {
  const onSelectMarker = jest.fn();
  const map = renderMap({ onSelectMarker });

  fireEvent.press(screen.UNSAFE_getByType('Marker'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press' } });

  expect(onSelectMarker.mock.calls).toEqual([['cafe']]);
});
