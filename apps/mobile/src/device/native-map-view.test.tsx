import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/providers/theme-provider';

import { NativeMapView } from './native-map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: jest.fn() }));

const CAFE = { id: 'cafe', title: 'Café', lat: 41, lng: 29 };
const REGION = { lat: 41, lng: 29, latDelta: 0.1, lngDelta: 0.2 };
const MOVED_REGION = { latitude: 41.5, longitude: 29, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const animateToRegion = jest.fn();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  useIsFocused.mockReturnValue(true);
});

function renderMap(props) {
  render(<NativeMapView region={REGION} markers={[CAFE]} {...props} />, {
    wrapper: ThemeProvider,
    createNodeMock: () => ({ animateToRegion }),
  });
  return screen.UNSAFE_getByType('MapView');
}

function setFocused(isFocused) {
  useIsFocused.mockReturnValue(isFocused);
  screen.rerender(<NativeMapView region={REGION} markers={[CAFE]} />);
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

it('sends no padding before the map is ready', () => {
  const map = renderMap({ bottomInset: 72 });
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toEqual({ top: 0, right: 0, bottom: 72, left: 0 });
});

it('inserts no marker in front of a mounted one', () => {
  renderMap();
  const mountedMarker = screen.UNSAFE_getByType('Marker');

  screen.rerender(<NativeMapView region={REGION} markers={[{ ...CAFE, id: 'park' }, CAFE]} />);

  expect(screen.UNSAFE_getAllByType('Marker').map((marker) => marker === mountedMarker)).toEqual([false, false]);
});

it('unmounts the Android map while its screen is covered', () => {
  renderMap();

  setFocused(false);

  expect(screen.toJSON()).toBeNull();
});

it("returns to the user's region when its screen is shown again", () => {
  const map = renderMap();
  fireEvent(map, 'mapReady');
  fireEvent(map, 'panDrag');
  fireEvent(map, 'regionChangeComplete', MOVED_REGION);
  setFocused(false);
  animateToRegion.mockClear();

  setFocused(true);
  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');

  expect(animateToRegion.mock.calls).toEqual([[MOVED_REGION]]);
});
