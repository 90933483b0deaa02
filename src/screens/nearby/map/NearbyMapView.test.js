import Mapbox, { Camera, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMapboxMap } from '../../../services/MapboxMap';
import { buildNearbyResult, TAIPEI } from '../../../testing/builders';
import { renderScreen } from '../../../testing/renderScreen';
import { createNearbyItems } from '../nearbyItems';
import { NearbyMapView } from './NearbyMapView';

// The library's components run, on its own mocks of the native modules.
jest.mock('@rnmapbox/maps', () => {
  require('@rnmapbox/maps/setup-jest');
  // Both native modules export this event type, but the library's mock omits it.
  require('react-native').NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';
  return jest.requireActual('@rnmapbox/maps');
});

async function renderMap({
  accessToken = 'pk.test',
  result = buildNearbyResult(),
  onOpenGroup,
} = {}) {
  jest.spyOn(Mapbox, 'setAccessToken').mockResolvedValue(accessToken);
  renderScreen(
    <NearbyMapView
      items={createNearbyItems(result, null)}
      center={TAIPEI}
      size={{ width: 390, height: 600 }}
      onOpenGroup={onOpenGroup}
    />,
    { MapView: createMapboxMap(accessToken) },
  );
  if (!accessToken) return;
  // Mapbox mounts its native view and children after the first layout.
  const container = screen.UNSAFE_getByType(MapView).children[0];
  await act(() =>
    container.props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function getSourceProps(sourceId) {
  return screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === sourceId).props;
}

function pressMarker(markerIndex) {
  const { shape, onPress } = getSourceProps('markers');
  act(() => onPress({ features: [shape.features[markerIndex]] }));
}

function buildResultWithSecondVenue(lngOffset) {
  const [venue] = buildNearbyResult().venues;
  return { players: [], venues: [venue, { ...venue, id: 'venue-2', lng: venue.lng + lngOffset }] };
}

test('the map uses the dark style with Traditional Chinese labels', async () => {
  await renderMap();
  expect(getMapProps()).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/dark-v11',
    localizeLabels: { locale: 'zh-Hant' },
  });
});

test('players and venues are features of the marker source', async () => {
  await renderMap();
  expect(getSourceProps('markers').shape.features).toMatchObject([
    { properties: { text: '晴' }, geometry: { coordinates: [121.53, 25.05] } },
    { properties: { icon: 'venueWithBattle' }, geometry: { coordinates: [121.56, 25.033] } },
  ]);
});

test('the areas are the outlined 5 km circle and one uncertainty area per player', async () => {
  await renderMap();
  const { features } = getSourceProps('areas').shape;
  expect(features.map(({ properties }) => properties.hasOutline)).toEqual([true, false]);
});

test('pressing a venue shows its card', async () => {
  await renderMap();
  pressMarker(1);
  expect(screen.getByText('還有 1 個名額')).toBeOnTheScreen();
});

test('pressing a venue centres the map on it', async () => {
  await renderMap();
  pressMarker(1);
  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.centerCoordinate).toEqual([
    121.56, 25.033,
  ]);
});

test('pressing a cluster zooms in on it', async () => {
  await renderMap({ result: buildResultWithSecondVenue(0.002) });
  const initialZoom = screen.UNSAFE_getByType(Camera).props.defaultSettings.zoomLevel;
  pressMarker(0);
  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.zoomLevel).toBeGreaterThan(
    initialZoom,
  );
});

test('pressing a cluster of items at one position lists them', async () => {
  const onOpenGroup = jest.fn();
  await renderMap({ result: buildResultWithSecondVenue(0), onOpenGroup });
  pressMarker(0);
  expect(onOpenGroup.mock.calls[0][0]).toHaveLength(2);
});

test('recentring returns the camera to the viewer', async () => {
  await renderMap({ result: buildResultWithSecondVenue(0.002) });
  pressMarker(0);
  fireEvent.press(screen.getByRole('button', { name: '回到我的位置' }));
  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.centerCoordinate).toEqual([
    TAIPEI.lng,
    TAIPEI.lat,
  ]);
});

test('a loading error offers the radar', async () => {
  await renderMap();
  act(() => getMapProps().onMapLoadingError());
  expect(screen.getByRole('button', { name: '改用雷達' })).toBeOnTheScreen();
});

test('a tile error after the style has loaded keeps the map', async () => {
  await renderMap();
  act(() => getMapProps().onDidFinishLoadingStyle());
  act(() => getMapProps().onMapLoadingError());
  expect(screen.queryByRole('button', { name: '改用雷達' })).toBeNull();
});

test('a build without an access token offers the radar', async () => {
  await renderMap({ accessToken: '' });
  expect(screen.getByRole('button', { name: '改用雷達' })).toBeOnTheScreen();
});
